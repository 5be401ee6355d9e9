import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { ignore } from "../utils/async";

export const haptics = { tick: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore) };
