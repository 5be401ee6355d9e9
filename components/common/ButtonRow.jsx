import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";

/** Equal buttons side by side, or one above the other when their words need the room. */
export default function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={styles.slot}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.snug },
  slot: { flexGrow: 1, minWidth: "42%", maxWidth: "100%" }
});
