import { StyleSheet } from "react-native";
import { monthOf } from "../../utils/days";
import Card from "../common/Card";
import MonthView from "./MonthView";
import { usePeriod } from "./usePeriod";
import { useSideSwipe } from "./useSideSwipe";
import WeekView from "./WeekView";

export default function PeriodCard({ style }) {
  const { view, start, step } = usePeriod();
  const swipeHandlers = useSideSwipe(step);
  return (
    <Card style={[styles.card, style]} {...swipeHandlers}>
      {view === "month" ? <MonthView month={monthOf(start)} /> : <WeekView monday={start} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, overflow: "visible", userSelect: "none" }
});
