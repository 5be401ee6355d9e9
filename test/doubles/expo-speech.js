import { hear } from "./expo-audio";
import { isIos, native, os } from "./os";

const MS_PER_WORD = 15;

export const getAvailableVoicesAsync = native(() =>
  os.voices.map(({ id, name, tag }) => ({ identifier: id, name: isIos ? name : id, language: tag }))
);

export function speak(text, { language, voice: voiceId, rate, onBoundary, onDone, onStopped }) {
  const voice = os.voices.find(({ id }) => id === voiceId);
  // A stale voice gives neither sound nor callback on iOS.
  if (isIos && voiceId && !voice) return;
  // Android doesn't parse a full tag, and then uses the device's language.
  const tag = voice?.tag ?? (!isIos && language.includes("-") ? os.languageTags[0] : language);
  hear({ kind: "speech", text, language: tag.split("-")[0], voice: voice?.id, rate });

  const words = text.matchAll(/[\p{L}\p{N}]+/gu);
  const utterance = { onStopped, timer: setTimeout(next) };
  os.sounding.add(utterance);

  function next() {
    const { value: word } = words.next();
    if (word) {
      utterance.timer = setTimeout(next, MS_PER_WORD);
      return onBoundary({ charIndex: word.index, charLength: word[0].length });
    }
    os.sounding.delete(utterance);
    if (!os.isVoiceStuck) onDone();
  }
}

export const stop = native(() => {
  for (const sound of os.sounding) {
    if (!sound.onStopped) continue;
    clearTimeout(sound.timer);
    os.sounding.delete(sound);
    sound.onStopped();
  }
});
