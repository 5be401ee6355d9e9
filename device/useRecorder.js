import { RecordingPresets, useAudioRecorder } from "expo-audio";
import pTimeout from "p-timeout";
import { useMemo } from "react";
import { ignore } from "../utils/async";
import { setAudioMode } from "./audioMode";

// AAC on both platforms, about 1 MB for two minutes.
const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const FINISH_MS = 3000;

/** One take. It ends at `maxSec` or when `signal` aborts, and gives a temporary file. */
async function record(recorder, { maxSec, signal, onStart }) {
  let subscription;
  const finished = new Promise((resolve) => {
    subscription = recorder.addListener("recordingStatusUpdate", (status) => {
      if (status.isFinished) resolve(status);
    });
  });
  const stopped = new Promise((resolve) => signal.addEventListener("abort", () => resolve(null)));

  try {
    // In this order, or iOS routes later sound to the earpiece.
    await setAudioMode({ isRecording: true });
    // Without options, iOS would record over the last take.
    await recorder.prepareToRecordAsync(OPTIONS);
    try {
      recorder.record({ forDuration: maxSec });
    } catch (error) {
      // Android refuses to prepare again until it has been stopped.
      await recorder.stop().catch(ignore);
      throw error;
    }
    const startedAt = Date.now();
    onStart();

    let status = await Promise.race([finished, stopped]);
    // Timed here, because the recorder's own count is zero once it has stopped.
    const durationSec = Math.min(maxSec, Math.abs(Date.now() - startedAt) / 1000);
    if (!status) {
      await recorder.stop();
      // iOS sends no event for a take that a phone call interrupted.
      const fallback = () => ({ url: recorder.uri });
      status = await pTimeout(finished, { milliseconds: FINISH_MS, fallback });
    }
    if (status.hasError || !status.url) throw new Error("The take failed");
    return { uri: status.url, extension: "m4a", durationSec };
  } finally {
    subscription.remove();
    await setAudioMode({ isRecording: false }).catch(ignore);
  }
}

export function useRecorder() {
  const recorder = useAudioRecorder(OPTIONS);
  return useMemo(() => ({ record: (options) => record(recorder, options) }), [recorder]);
}
