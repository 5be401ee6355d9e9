import { useStore } from "zustand";
import { screen as realScreen } from "../../device/screen";
import { session, state } from "./state";

const MOST_KEPT = 50;

export const screen = {
  keepAwake: realScreen.keepAwake,
  announce(text) {
    session.setState(({ announced }) => ({ announced: [...announced.slice(-MOST_KEPT), text] }));
    document.ariaNotify?.(text);
  },
  useTextScale: () => useStore(state, (values) => values.textScale)
};

// A computer has nothing to shake.
export const haptics = { tick: async () => {} };
