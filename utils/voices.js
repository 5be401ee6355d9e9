// Some Android engines report three-letter codes.
const ALIASES = {
  no: "nb",
  nn: "nb",
  nob: "nb",
  nor: "nb",
  swe: "sv",
  eng: "en",
  fin: "fi",
  dan: "da"
};

export function languageOfTag(tag) {
  const code = tag.toLowerCase().split(/[-_]/)[0];
  return ALIASES[code] ?? code;
}

export const voicesFor = (voices, language) =>
  voices.filter((voice) => languageOfTag(voice.tag) === language);

/** The saved voice counts only while it is installed and speaks the app's language. */
export const chosenVoice = (voices, { language, voiceId }) =>
  voicesFor(voices, language).find((voice) => voice.id === voiceId);
