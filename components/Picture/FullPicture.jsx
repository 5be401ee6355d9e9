import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useAppStore, useDevice } from "../../contexts/services";
import { useOriginal } from "../../contexts/useOriginal";
import { fitInside } from "../../utils/fitInside";
import { useSize } from "../common/useSize";
import CancelledCross from "./CancelledCross";
import PictureProblem from "./PictureProblem";
import Thumbnail from "./Thumbnail";

/** One item, uncropped. A video plays when `soundOwner` tells it. Key this by the item's id. */
export default function FullPicture({ item, soundOwner, style }) {
  const wording = useWording();
  const { VideoPlayer, library } = useDevice();
  const { uri, asset, problem, onLoad, onError } = useOriginal(item);
  const [loadedUri, setLoadedUri] = useState(null);
  const [room, onLayout] = useSize();
  const [shape, setShape] = useState(null);
  const video = useAppStore("playback", ({ owner, video: playing }) =>
    owner === soundOwner && playing?.itemId === item.id ? playing : null
  );
  const isPaused = useAppStore("playback", (playback) => Boolean(video) && playback.isPaused);

  const isUnplayable = Boolean(problem) && !uri;
  useEffect(() => {
    if (isUnplayable) video?.onEnd();
  }, [isUnplayable, video]);

  // Deleted pictures aside, a small picture tells more than none.
  const hasNothing = problem === "missing" || (problem && !item.thumbUri);
  const label = [wording.describeItem(item), problem && wording.t(`picture.${problem}`)];

  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(", ")}
      accessibilityLanguage={wording.language}
      onLayout={onLayout}
      style={[styles.room, style]}
    >
      <View style={[styles.frame, room && shape && !hasNothing && fitInside(room, shape)]}>
        {hasNothing && <PictureProblem problem={problem} hasText />}
        {!hasNothing && loadedUri !== uri && !(video && uri) && (
          <Thumbnail
            item={{ ...item, cancelled: 0, missing: 0 }}
            isLarge
            fit="contain"
            onLoad={({ source }) => setShape((known) => known ?? source)}
            style={styles.preview}
          />
        )}
        {uri && item.kind === "photo" && (
          <Image
            source={uri}
            contentFit="contain"
            cachePolicy="none"
            loading="eager"
            draggable={false}
            accessibilityLabel=""
            onLoad={({ source }) => {
              setShape(source);
              onLoad();
            }}
            onDisplay={() => setLoadedUri(uri)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        {uri && video && (
          <VideoPlayer
            key={video.take}
            uri={uri}
            findOtherUri={asset && (() => library.videoFileOf(asset.id))}
            isPaused={isPaused}
            onEnd={() => {
              onLoad();
              video.onEnd();
            }}
            onError={onError}
          />
        )}
        {item.cancelled === 1 && <CancelledCross />}
        {problem && !hasNothing && <PictureProblem problem={problem} hasText isNote />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: "center", justifyContent: "center" },
  frame: {
    position: "absolute",
    width: "100%",
    height: "100%",
    overflow: "hidden",
    borderRadius: radii.tile
  },
  preview: { flex: 1, backgroundColor: "transparent" }
});
