import { StyleSheet, View } from "react-native";
import { spacing, TARGET } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { shiftMonth, weekCountOf } from "../../utils/days";
import { useSize } from "../common/useSize";
import MonthPage from "./MonthPage";
import WeekdayNames from "./WeekdayNames";

/** The months on either side are drawn out of sight, so that a step only has to reveal one. */
export default function MonthView({ month }) {
  const { isShort } = useLook();
  const [size, onLayout] = useSize();
  const pages = [-1, 0, 1].map((count) => shiftMonth(month, count));

  return (
    <View style={[styles.view, !isShort && styles.roomy]}>
      <WeekdayNames />
      <View style={[styles.view, { minHeight: weekCountOf(month) * TARGET }]} onLayout={onLayout}>
        {pages.map((page) => (
          <MonthPage key={page} month={page} isShown={page === month} size={size} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1 },
  roomy: { gap: 4, paddingTop: spacing.tight, paddingBottom: spacing.cards }
});
