import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

/** The red cross that picture schedules use for what won't happen. */
export default function CancelledCross() {
  return (
    <View testID="cancelled-cross" style={styles.veil}>
      <View style={[styles.stroke, { transform: [{ rotate: "45deg" }] }]} />
      <View style={[styles.stroke, { transform: [{ rotate: "-45deg" }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  veil: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.veil
  },
  stroke: {
    position: "absolute",
    width: "100%",
    height: "6%",
    minHeight: 3,
    maxHeight: 16,
    backgroundColor: colors.recording
  }
});
