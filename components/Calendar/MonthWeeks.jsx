import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { weeksOf } from "../../utils/days";
import DayCell from "./DayCell";

export default memo(function MonthWeeks({ month, covers, size }) {
  const weeks = weeksOf(month);
  const cell = { width: size.width / 7, height: size.height / weeks.length };
  return (
    <View style={StyleSheet.absoluteFill}>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell key={day} day={day} cover={covers?.[day]} {...cell} />
            ) : (
              <View key={column} style={styles.gap} />
            )
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flex: 1, flexDirection: "row" },
  gap: { flex: 1 }
});
