import { useRef } from "react";
import { useSwipes } from "../common/useSwipes";

// Long enough that an unsteady tap stays a tap.
const SWIPE_DISTANCE = 56;

/** Props for a view. `onSwipe` gets 1 for a swipe to the left and -1 for one to the right. */
export function useSideSwipe(onSwipe) {
  const isOn = useSwipes();
  const origin = useRef(null);

  const travelled = ({ nativeEvent: { pageX, pageY } }) => ({
    across: pageX - (origin.current?.pageX ?? pageX),
    down: pageY - (origin.current?.pageY ?? pageY)
  });

  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      origin.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      const { across, down } = travelled(event);
      return isOn && Math.abs(across) > Math.max(SWIPE_DISTANCE, 1.5 * Math.abs(down));
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease(event) {
      const { across } = travelled(event);
      if (Math.abs(across) > SWIPE_DISTANCE) onSwipe(-Math.sign(across));
    }
  };
}
