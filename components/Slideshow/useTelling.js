import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { useAppStore, useServices, useSetting } from "../../contexts/services";
import { useKeepAwake } from "../../contexts/useKeepAwake";
import { useSound } from "../../contexts/useSound";

/** The visible slide's sound, and the wait after it. `position` is for the screen reader. */
export function useTelling({ item, isAtEnd, position, onAdvance }) {
  const { actions, device, stores } = useServices();
  const sound = useSound();
  const autoAdvance = useSetting("autoAdvance");
  const advanceSec = useSetting("advanceSec");
  const isAppActive = useAppStore("phone", (phone) => phone.isActive);
  const isSoundPaused = useAppStore("playback", (playback) => playback.isPaused);
  const [heldId, setHeldId] = useState(null);
  const id = item?.id;
  if (heldId !== null && heldId !== id) setHeldId(null);
  const isPaused = heldId === id || (sound.isSounding && isSoundPaused);

  const begin = useEffectEvent(async () => {
    const { autoSpeak, soundOnTapOnly } = stores.settings.getState();
    const isQuiet =
      isAtEnd || soundOnTapOnly || (await sound.tell(item, { speakCaption: autoSpeak }));
    // Afterwards, so that the screen reader doesn't talk over the story.
    if (isQuiet) device.screen.announce(position);
  });

  const { stop } = sound;
  useLayoutEffect(() => {
    if (id || isAtEnd) begin();
    return stop;
  }, [id, isAtEnd, stop]);

  const isRunning = autoAdvance && Boolean(id) && !isPaused && isAppActive;
  useKeepAwake("slideshow", isRunning);

  const advance = useEffectEvent(onAdvance);
  useEffect(() => {
    if (!isRunning || sound.isSounding) return;
    const timer = setTimeout(() => advance(), advanceSec * 1000);
    return () => clearTimeout(timer);
  }, [id, isRunning, sound.isSounding, advanceSec]);

  function togglePause() {
    setHeldId(isPaused ? null : (id ?? null));
    if (isPaused) actions.sound.resume();
    else actions.sound.pause();
  }

  function replay() {
    setHeldId(null);
    if (item) sound.tell(item);
  }

  return { owner: sound.owner, isPaused, togglePause, replay };
}
