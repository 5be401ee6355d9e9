import { colors } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useSwipes } from "./useSwipes";

const PAGE = { backgroundColor: colors.page };

export function useStackOptions() {
  const { isMotionReduced } = useLook();
  return {
    headerShown: false,
    contentStyle: PAGE,
    animation: isMotionReduced ? "none" : "default",
    gestureEnabled: useSwipes(),
    fullScreenGestureEnabled: false
  };
}
