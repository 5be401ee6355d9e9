import * as Speech from "expo-speech";
import pTimeout from "p-timeout";
import { Platform } from "react-native";
import { ignore } from "../utils/async";
import { chosenVoice, voicesFor } from "../utils/voices";
import { setAudioMode } from "./audioMode";

const VOICE_LIST_MS = 3000;
const FULL_TAGS = { sv: "sv-SE", en: "en-GB", fi: "fi-FI", nb: "nb-NO", da: "da-DK" };
// Apple's voices speed up steeply above normal.
const IOS_SHARE_OF_EXTRA_RATE = 0.4;

let knownVoices = null;

/** `[{ id, name, tag, needsInternet }]`. Empty when Android's engine is slow or broken. */
function loadVoices() {
  knownVoices = pTimeout(Speech.getAvailableVoicesAsync(), { milliseconds: VOICE_LIST_MS }).then(
    (voices) =>
      voices.map(({ identifier, name, language }) => ({
        id: identifier,
        // Android's names are its ids, which tell a person nothing.
        name: name === identifier ? null : name,
        tag: language,
        needsInternet: identifier.includes("network")
      })),
    () => []
  );
  return knownVoices;
}

// An id that iOS doesn't know gives neither sound nor callback, so only listed ones are sent.
function voiceOptions(voices, { language, voiceId, rate }) {
  const chosen = chosenVoice(voices, { language, voiceId });
  if (Platform.OS === "ios") {
    return {
      language: chosen?.tag ?? FULL_TAGS[language],
      voice: chosen?.id,
      rate: rate > 1 ? 1 + (rate - 1) * IOS_SHARE_OF_EXTRA_RATE : rate
    };
  }
  // Android takes a bare language code, and its default voice may need the network.
  const local = voicesFor(voices, language).filter((voice) => !voice.needsInternet);
  const voice = chosen ?? local.find(({ tag }) => tag === FULL_TAGS[language]) ?? local[0];
  return { language: voice?.tag.split("-")[0] ?? language, voice: voice?.id, rate };
}

/** Gives the function that stops it. No callback comes after that. */
function speak(text, { onWord, onEnd, ...wishes }) {
  let isLive = true;

  function end() {
    if (!isLive) return;
    isLive = false;
    onEnd();
  }

  async function begin() {
    const [voices] = await Promise.all([
      knownVoices ?? loadVoices(),
      setAudioMode({ isRecording: false }).catch(ignore),
      // Utterances queue, so whatever is left of the last one goes first.
      Speech.stop()
    ]);
    if (!isLive) return;
    Speech.speak(text, {
      ...voiceOptions(voices, wishes),
      onBoundary: ({ charIndex, charLength }) =>
        isLive && onWord({ start: charIndex, length: charLength }),
      onDone: end,
      onStopped: end,
      onError: end
    });
  }

  begin().catch(end);
  return () => {
    if (isLive) Speech.stop().catch(ignore);
    isLive = false;
  };
}

export const speech = { loadVoices, speak };
