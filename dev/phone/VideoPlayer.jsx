import { useEffect } from "react";
import RealVideoPlayer from "../../device/VideoPlayer";
import { countSounding, hear } from "./state";

// A browser rejects a play() that is cut short or that no tap led to. Expo's web players don't
// catch that, and a phone has no such rejection.
window.addEventListener(
  "unhandledrejection",
  (event) => {
    if (
      event.reason instanceof DOMException &&
      /play\(\)|supported source/.test(event.reason.message)
    ) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  },
  { capture: true }
);

/** The real player, overheard. */
export default function VideoPlayer(props) {
  useEffect(() => {
    hear({ kind: "video" });
  }, []);

  useEffect(() => {
    if (props.isPaused) return;
    countSounding(1);
    return () => countSounding(-1);
  }, [props.isPaused]);

  return <RealVideoPlayer {...props} />;
}
