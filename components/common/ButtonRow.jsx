import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import ActionButton from "./ActionButton";

const NARROWEST = { words: 120, withIcon: 168 };

/** Equal buttons side by side, or one above the other when large text needs the room. */
export default function ButtonRow({ first, second, style }) {
  const narrowest = NARROWEST[first.icon ? "withIcon" : "words"] * useLook().textScale;
  const share = { flexGrow: 1, flexShrink: 1, flexBasis: narrowest };
  return (
    <View style={[styles.row, style]}>
      <ActionButton style={share} {...first} />
      {second && <ActionButton style={share} {...second} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.snug }
});
