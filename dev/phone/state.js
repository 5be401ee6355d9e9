import { createStore } from "zustand/vanilla";

const KEY = "dagsaga-dev-phone";

export const allAccess = (value) => ({
  library: value,
  camera: value,
  microphone: value,
  location: value
});

export const FACTORY_STATE = {
  isStarted: false,
  access: allAccess("unasked"),
  sharedAssetIds: [],
  nextAssetNumber: 1,
  freeBytes: 24e9,
  isOnline: true,
  hasMapToken: true,
  textScale: 1,
  secret: null,
  voices: [
    { id: "en-1", name: "Alice", tag: "en-GB", needsInternet: false },
    { id: "en-2", name: "Oliver", tag: "en-US", needsInternet: true },
    { id: "sv-1", name: "Astrid", tag: "sv-SE", needsInternet: false },
    { id: "fi-1", name: "Aino", tag: "fi-FI", needsInternet: false },
    { id: "no-1", name: "Ingrid", tag: "no-NO", needsInternet: false },
    { id: "da-1", name: "Freja", tag: "da-DK", needsInternet: false }
  ],
  isVoiceStuck: false,
  heard: []
};

/** The phone's own state, which outlives a reload as it outlives a relaunch. */
export const state = createStore(() => ({
  ...FACTORY_STATE,
  ...JSON.parse(localStorage.getItem(KEY))
}));

state.subscribe((values) => localStorage.setItem(KEY, JSON.stringify(values)));

export const hear = (sound) => state.setState(({ heard }) => ({ heard: [...heard, sound] }));

/** What lasts only until a reload. */
export const session = createStore(() => ({
  isInForeground: true,
  sharedFiles: [],
  announced: [],
  sounding: 0,
  nextDocument: null,
  nextPick: null,
  openPicker: null
}));

export const countSounding = (change) =>
  session.setState(({ sounding }) => ({ sounding: sounding + change }));
