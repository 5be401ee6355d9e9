import { AppState } from "react-native";

export const presence = {
  /** iOS's "inactive", during a system prompt, is neither leaving nor returning. */
  subscribe({ onLeave, onReturn }) {
    let isAway = AppState.currentState === "background";
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== (isAway ? "active" : "background")) return;
      isAway = !isAway;
      if (isAway) onLeave();
      else onReturn();
    });
    return () => subscription.remove();
  }
};
