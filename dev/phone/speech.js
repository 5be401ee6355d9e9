import { chosenVoice } from "../../utils/voices";
import { countSounding, hear, state } from "./state";

const MS_PER_WORD = 220;

function speakAloud(text, { language, rate, onWord, onEnd }) {
  const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
    lang: language,
    rate,
    onboundary: ({ charIndex, charLength }) => onWord({ start: charIndex, length: charLength }),
    onend: onEnd,
    onerror: onEnd
  });
  speechSynthesis.speak(utterance);
  return () => {
    Object.assign(utterance, { onboundary: null, onend: null, onerror: null });
    speechSynthesis.cancel();
  };
}

function mime(text, { rate, onWord, onEnd }) {
  const words = text.matchAll(/[\p{L}\p{N}’']+/gu);
  let timer = setTimeout(next);
  function next() {
    const { value: word } = words.next();
    if (!word) return onEnd();
    onWord({ start: word.index, length: word[0].length });
    timer = setTimeout(next, MS_PER_WORD / rate);
  }
  return () => clearTimeout(timer);
}

function speak(text, options) {
  const { voices, isVoiceStuck } = state.getState();
  const voice = chosenVoice(voices, options)?.id;
  hear({
    kind: "speech",
    text,
    language: options.language,
    ...(voice && { voice }),
    ...(options.rate !== 1 && { rate: options.rate })
  });

  let isLive = true;
  countSounding(1);
  function stop() {
    if (!isLive) return;
    isLive = false;
    countSounding(-1);
    silence();
  }
  function onEnd() {
    stop();
    if (!isVoiceStuck) options.onEnd();
  }
  const silence = (speechSynthesis.getVoices().length > 0 ? speakAloud : mime)(text, {
    ...options,
    onEnd
  });
  return stop;
}

async function loadVoices() {
  // The browser starts to load its own voices when it is first asked.
  speechSynthesis.getVoices();
  return state.getState().voices;
}

export const speech = { loadVoices, speak };
