import { createAudioPlayer } from "expo-audio";
import { ignore } from "../utils/async";
import { setAudioMode } from "./audioMode";

function open(uri, { onEnd, onError }) {
  // Otherwise iOS ends the session just after the recording, cutting off the next sound.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let isWanted = false;
  let onLoaded;
  const loaded = new Promise((resolve) => (onLoaded = resolve));

  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) onError();
    else if (status.didJustFinish) onEnd();
    else if (status.isLoaded) onLoaded();
  });
  if (player.isLoaded) onLoaded();

  async function play() {
    isWanted = true;
    await Promise.all([setAudioMode({ isRecording: false }).catch(ignore), loaded]);
    if (isWanted) player.play();
  }

  function pause() {
    isWanted = false;
    player.pause();
  }

  function release() {
    subscription.remove();
    pause();
    player.remove();
    player.release();
  }

  return { play, pause, release };
}

export const audio = { open };
