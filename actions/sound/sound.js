import { translate } from "../../locales/translate";
import { SILENCE } from "../../stores/createStores";
import { recordingPart, speechPart, videoPart } from "./parts";

/**
 * The one place that makes sound, so that only one is ever heard. Each sound has an `owner`,
 * by which a screen knows its own, and resolves to true only if it was heard to the end.
 */
export function createSound(app) {
  const { playback, settings, work } = app.stores;
  let current = null;

  function endPart(outcome) {
    if (!current) return;
    const { player, watchdog, settle } = current;
    current = null;
    clearTimeout(watchdog);
    player.release?.();
    settle(outcome);
  }

  function resume() {
    if (!current || current.watchdog) return;
    current.watchdog = setTimeout(() => endPart("done"), current.player.limitMs);
    playback.setState({ isPaused: false });
    current.player.play();
  }

  function pause() {
    if (!current?.watchdog) return;
    clearTimeout(current.watchdog);
    current.watchdog = null;
    playback.setState({ isPaused: true });
    current.player.pause?.();
  }

  function stop(owner) {
    if (owner === undefined || owner === playback.getState().owner) endPart("stopped");
  }

  function play(owner, parts, onFailure = []) {
    stop();
    // The microphone would pick it up, and on iOS playback ends the recording.
    if (work.getState().recording) return Promise.resolve(false);

    return new Promise((resolve) => {
      function finish(wasHeard) {
        playback.setState(SILENCE);
        resolve(wasHeard);
      }

      function begin([part, ...rest]) {
        if (!part) return finish(true);
        const turn = {
          settle: (outcome) =>
            outcome === "stopped" ? finish(false) : begin(outcome === "done" ? rest : onFailure)
        };
        const report = (outcome) => () => current === turn && endPart(outcome);
        playback.setState({ ...SILENCE, owner });
        turn.player = part({ done: report("done"), fail: report("failed") });
        current = turn;
        resume();
      }

      begin(parts);
    });
  }

  const spoken = (text, options) => (text.trim() ? [speechPart(app, text, options)] : []);

  const say = (owner, text) => play(owner, spoken(text));

  const playRecording = (owner, item) => play(owner, [recordingPart(app, item)]);

  /** A video and then its caption, or else the recording, or else the caption. */
  function tell(owner, item, { speakCaption = true } = {}) {
    const { language } = settings.getState();
    const caption = speakCaption ? spoken(item.caption, { isCaption: true }) : [];
    let parts = caption;
    if (item.kind === "video") parts = [videoPart(app, item), ...caption];
    else if (item.audioUri) parts = [recordingPart(app, item)];

    if (item.cancelled && (speakCaption || parts.length > 0)) {
      parts = [...spoken(translate(language, "item.cancelled")), ...parts];
    }
    return play(owner, parts, caption);
  }

  return { say, tell, playRecording, pause, resume, stop };
}
