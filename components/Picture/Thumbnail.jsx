import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useAppStore, useDevice } from "../../contexts/services";
import Icon from "../common/Icon";
import CancelledCross from "./CancelledCross";
import PictureProblem from "./PictureProblem";
import ThumbnailRequest from "./ThumbnailRequest";

/** Lists reuse this for other items, so all of its state says which picture it is about. */
export default function Thumbnail({ item, isLarge, fit = "cover", onLoad, style }) {
  const { files } = useDevice();
  const access = useAppStore("access", ({ library }) => library);
  const [answer, setAnswer] = useState(null);
  const [brokenUri, setBrokenUri] = useState(null);

  const isGone = item.missing === 1 && access === "granted";
  const storedUri = item.thumbUri && files.uriOf(item.thumbUri);
  const hasStored = Boolean(storedUri) && storedUri !== brokenUri;
  const made = answer?.id === item.id ? answer : {};
  const uri = hasStored ? storedUri : made.uri;

  let problem = hasStored ? null : made.problem;
  if (isGone) problem = "missing";
  else if (uri === brokenUri) problem = "unreadable";

  return (
    <View style={[styles.frame, style]}>
      {!hasStored && !isGone && <ThumbnailRequest key={access} id={item.id} onShow={setAnswer} />}
      {problem && <PictureProblem problem={problem} hasText={isLarge} />}
      {!problem && uri && (
        <Image
          source={uri}
          recyclingKey={item.id}
          contentFit={fit}
          cachePolicy="memory"
          loading="eager"
          draggable={false}
          accessibilityLabel=""
          onLoad={onLoad}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!problem && item.kind === "video" && (
        <View testID="video-mark" style={[styles.videoMark, isLarge && styles.largeMark]}>
          <Icon name="play" size={isLarge ? 32 : 18} color={colors.white} />
        </View>
      )}
      {item.cancelled === 1 && <CancelledCross />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center", overflow: "hidden", backgroundColor: colors.chip },
  videoMark: {
    alignSelf: "center",
    padding: 1,
    borderRadius: radii.round,
    backgroundColor: colors.scrim
  },
  largeMark: { padding: 6 }
});
