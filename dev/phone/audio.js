import { audio as realAudio } from "../../device/audio";
import { countSounding, hear } from "./state";

/** The real player, overheard. */
export const audio = {
  open(uri, handlers) {
    const player = realAudio.open(uri, handlers);
    let isPlaying = false;
    const noting = (control, willPlay) => () => {
      countSounding(willPlay - isPlaying);
      isPlaying = willPlay;
      return control();
    };
    hear({ kind: "recording" });
    return {
      play: noting(player.play, true),
      pause: noting(player.pause, false),
      release: noting(player.release, false)
    };
  }
};
