import { createStore } from "zustand/vanilla";

export const SILENCE = { owner: null, isPaused: false, word: null, video: null };

export function createStores({ settings, today }) {
  return {
    settings: createStore(() => settings),

    // `revision` rises whenever items change, which makes the visible screen read again.
    calendar: createStore(() => ({ today, shownDay: today, revision: 0 })),

    phone: createStore(() => ({
      isActive: true,
      returns: 0,
      isLowOnSpace: false,
      importProgress: null
    })),

    // The last known answer for "library", "camera", "microphone" and "location".
    access: createStore(() => ({})),

    playback: createStore(() => SILENCE),

    // What a supporter has under way.
    work: createStore(() => ({
      drafts: {},
      draftsFailed: false,
      recording: null,
      isFilming: false,
      isPicking: false,
      picked: null,
      transfer: null
    })),

    messages: createStore(() => ({ notice: null, question: null })),

    touch: createStore(() => ({ lastTapAt: -Infinity }))
  };
}
