import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import ActionButton from "../common/ActionButton";

/** A control with no handler is dimmed, never removed, so that each stays where the hand knows it. */
export default function SlideControls({
  isUpright,
  isPaused,
  onPrevious,
  onReplay,
  onTogglePause,
  onNext
}) {
  const { wording, isShort } = useLook();

  const control = (key, icon, onPress, props) => (
    <ActionButton
      icon={icon}
      iconSize={38}
      label={wording.t(key)}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.control, !isShort && styles.tall]}
      {...props}
    />
  );

  return (
    <View style={[styles.row, isShort && styles.tight, isUpright && styles.upright]}>
      {control("common.previous", "arrow-left-bold", onPrevious, { testID: "previous" })}
      {control("slideshow.replay", "volume-high", onReplay)}
      {control(
        isPaused ? "slideshow.resume" : "slideshow.pause",
        isPaused ? "play" : "pause",
        onTogglePause
      )}
      {control("common.next", "arrow-right-bold", onNext, { testID: "next", tone: "main" })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.snug,
    padding: spacing.gutter,
    paddingTop: spacing.snug
  },
  tight: { gap: spacing.tight, padding: 10, paddingTop: spacing.tight },
  upright: { flexDirection: "column", width: "14%", paddingLeft: 0, paddingBottom: 6 },
  control: { flex: 1 },
  tall: { minHeight: 84 }
});
