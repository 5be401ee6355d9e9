// A part is one sound. Called with `{ done, fail }`, it gives `{ play, pause, release, limitMs }`.
// `limitMs` is how long to wait for a voice or player that never says that it has finished.
import { RECORDING_SEC, VIDEO_SEC } from "../../constants/limits";

const SLACK_MS = 4000;
const VIDEO_SLACK_MS = 20_000;
const SLOWEST_MS_PER_LETTER = 130;

export const speechPart =
  ({ device, stores }, text, { isCaption = false } = {}) =>
  ({ done }) => {
    const { language, voiceId, speechRate: rate } = stores.settings.getState();
    let reached = 0;
    let stop;
    return {
      limitMs: SLACK_MS + (text.length * SLOWEST_MS_PER_LETTER) / rate,
      // Android can't pause speech, so it goes on from the start of the last word.
      play() {
        const from = reached;
        function onWord({ start, length }) {
          reached = from + start;
          if (isCaption) stores.playback.setState({ word: { start: reached, length } });
        }
        stop = device.speech.speak(text.slice(from), {
          language,
          voiceId,
          rate,
          onWord,
          onEnd: done
        });
      },
      pause: () => stop(),
      release: () => stop()
    };
  };

export const recordingPart =
  ({ device }, item) =>
  ({ done, fail }) => ({
    ...device.audio.open(device.files.uriOf(item.audioUri), { onEnd: done, onError: fail }),
    limitMs: SLACK_MS + (item.audioDurationSec ?? RECORDING_SEC) * 1000
  });

/** The picture on screen does the playing: it follows `playback.video`. */
export const videoPart =
  ({ device, stores }, item) =>
  ({ done }) => {
    const video = { itemId: item.id, take: device.crypto.uuid(), onEnd: done };
    return {
      limitMs: VIDEO_SLACK_MS + (item.durationSec ?? VIDEO_SEC) * 1000,
      play: () => stores.playback.setState({ video })
    };
  };
