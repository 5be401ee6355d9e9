import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";

/** Plays `uri` once. If that fails, it tries the address that `findOtherUri` resolves to. */
export default function VideoPlayer({ uri, findOtherUri, isPaused, onEnd, onError }) {
  // Empty at first: a failure in the constructor is never reported.
  const player = useVideoPlayer(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const attempt = useRef("first");

  const load = (source) => player.replaceAsync(source).then(() => setIsLoaded(true));

  // One failure can come twice, as a rejection and as a status.
  async function recover() {
    if (attempt.current === "second") onError();
    if (attempt.current !== "first") return;
    attempt.current = "finding";
    try {
      const otherUri = await findOtherUri?.();
      attempt.current = "second";
      await (otherUri ? load(otherUri) : onError());
    } catch {
      onError();
    }
  }

  useEventListener(player, "playToEnd", () => isLoaded && onEnd());
  useEventListener(player, "statusChange", ({ status }) => status === "error" && recover());

  const start = useEffectEvent(() => load(uri).catch(recover));
  useEffect(() => {
    start();
  }, []);

  useEffect(() => {
    if (!isLoaded) return;
    if (isPaused) player.pause();
    else player.play();
  }, [player, isLoaded, isPaused]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      allowsVideoFrameAnalysis={false}
      // A surface view ignores the round corners and the carousel's movement.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" }
});
