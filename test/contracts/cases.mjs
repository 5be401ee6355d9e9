// One set of cases for the real device files (in Jest) and for their stand-ins (in Chromium).
// Each `run` is sent to the browser as text, so it may use nothing but its argument.
import * as library from "./library.mjs";
import * as sound from "./sound.mjs";
import * as storage from "./storage.mjs";
import * as surroundings from "./surroundings.mjs";

export const CASES = Object.entries({ ...library, ...storage, ...sound, ...surroundings }).flatMap(
  ([subject, cases]) =>
    Object.entries(cases).map(([claim, body]) => ({ title: `${subject}: ${claim}`, ...body }))
);
