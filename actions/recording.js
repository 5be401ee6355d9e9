import { RECORDING_SEC } from "../constants/limits";
import { editItem } from "../database/items";
import { ignore } from "../utils/async";
import { Refusal } from "../utils/Refusal";
import { supporterAction } from "./supporterAction";

export function createRecording(app) {
  const { device, actions } = app;
  const { work } = app.stores;
  let latest = { stop: ignore, saved: Promise.resolve(true) };

  const setAudio = (id, audioUri, audioDurationSec) =>
    actions.calendar.change((sql) => editItem(sql, id, { audioUri, audioDurationSec }));

  async function takeSound(id, signal) {
    const onStart = () => {
      if (!signal.aborted) work.setState({ recording: { itemId: id, startedAt: Date.now() } });
    };
    try {
      return await device.recorder.record({ maxSec: RECORDING_SEC, signal, onStart });
    } finally {
      work.setState({ recording: null });
    }
  }

  const record = supporterAction(
    app,
    async (id, signal, previous) => {
      await previous;
      if (!(await actions.phone.isAllowed("microphone"))) throw new Refusal("microphone");
      if (signal.aborted) return;
      actions.sound.stop();
      const take = await takeSound(id, signal);
      if (!(await device.files.sizeOf(take.uri))) throw new Error("The take is empty");

      // The old recording goes only once the new one is stored.
      const path = await actions.ownFiles.keep("audio", take);
      await actions.ownFiles.handOver([path], () => setAudio(id, path, take.durationSec));
      await actions.ownFiles.tidy();
    },
    "recordingFailed"
  );

  /** Resolves once the take is saved, however it ended. */
  function stop() {
    latest.stop();
    return latest.saved;
  }

  function start(id) {
    const controller = new AbortController();
    const saved = record(id, controller.signal, stop());
    latest = { stop: () => controller.abort(), saved };
    return saved;
  }

  // Only a running take: Android also leaves the app for the microphone's permission prompt.
  async function interrupt() {
    if (work.getState().recording && (await stop())) actions.messages.notify("voice.interrupted");
  }

  const remove = supporterAction(app, async (id) => {
    actions.sound.stop();
    await setAudio(id, null, null);
    await actions.ownFiles.tidy();
  });

  return { start, stop, interrupt, remove };
}
