import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo, useWindowDimensions } from "react-native";
import { ignore } from "../utils/async";

export const screen = {
  /** Gives the function that lets it sleep again. */
  keepAwake(reason) {
    const awake = activateKeepAwakeAsync(reason);
    awake.catch(ignore);
    return () => {
      awake.then(() => deactivateKeepAwake(reason)).catch(ignore);
    };
  },

  /** For a screen reader, after what it is saying now. */
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),

  useTextScale: () => useWindowDimensions().fontScale
};
