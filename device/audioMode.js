import { setAudioModeAsync } from "expo-audio";

/** Always the whole mode: iOS resets what is left out, and the silent switch would mute us. */
export const setAudioMode = ({ isRecording }) =>
  setAudioModeAsync({
    allowsRecording: isRecording,
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    interruptionMode: "doNotMix"
  });
