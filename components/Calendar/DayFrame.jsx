import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";

/** The tinted shape of a day in Month and Week, with today's outline. */
export default function DayFrame({ tint, isToday, style, children }) {
  return (
    <>
      <View style={[styles.frame, { backgroundColor: tint }, style]}>{children}</View>
      {/* Edges are drawn on top, so that they take no width from what can be tapped. */}
      <View
        testID={isToday ? "today-outline" : undefined}
        style={[styles.edge, isToday && styles.today]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", borderRadius: radii.cell + 2 },
  edge: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.cell,
    borderWidth: 1.5,
    borderColor: colors.card,
    boxShadow: `inset 0 0 0 1px ${colors.hairline}`,
    pointerEvents: "none"
  },
  today: { borderWidth: 3, borderColor: colors.ink, boxShadow: `inset 0 0 0 1.5px ${colors.white}` }
});
