import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { WEEKDAY_COLORS } from "../../constants/weekdayColors";
import { useSetting } from "../../contexts/services";
import { daysBetween, daysFrom, shiftDay, weekdayIndex } from "../../utils/days";

const MOST_DOTS = 14;
const DOT = 28;

/** One dot for each day left, in that day's colour. More than two weeks can't be taken in by eye. */
export default function DaysLeft({ today, day }) {
  const scheme = WEEKDAY_COLORS[useSetting("weekdayColors")];
  const count = daysBetween(today, day);
  if (count > MOST_DOTS) return null;

  return (
    <View style={styles.dots}>
      {daysFrom(shiftDay(today, 1), count).map((left) => (
        <View
          key={left}
          testID="dot"
          style={[styles.dot, { backgroundColor: scheme[weekdayIndex(left)].band }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", flexWrap: "wrap", gap: spacing.tight - 1, paddingBottom: 4 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.text
  }
});
