import { useFocusEffect } from "expo-router";
import { useCallback, useId } from "react";
import { useActions, useAppStore } from "./services";

/** Sound that belongs to one component, and ends when it or its screen goes away. */
export function useSound() {
  const owner = useId();
  const { sound } = useActions();
  const isSounding = useAppStore("playback", (playback) => playback.owner === owner);
  const stop = useCallback(() => sound.stop(owner), [sound, owner]);

  useFocusEffect(useCallback(() => stop, [stop]));

  return {
    owner,
    isSounding,
    stop,
    say: (text) => sound.say(owner, text),
    tell: (item, options) => sound.tell(owner, item, options),
    playRecording: (item) => sound.playRecording(owner, item)
  };
}
