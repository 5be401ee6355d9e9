import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useWording } from "../../contexts/look";
import { daysFrom } from "../../utils/days";
import AppText from "../common/AppText";

const ANY_MONDAY = "2024-01-01";

// Hidden from screen readers, since each cell says its own weekday.
export default memo(function WeekdayNames() {
  const wording = useWording();
  return (
    <View aria-hidden style={styles.row}>
      {daysFrom(ANY_MONDAY, 7).map((day) => (
        <AppText key={day} type="tag" maxScale={1.3} isCentered style={styles.name}>
          {wording.shortWeekday(day)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: 4 },
  name: { flex: 1 }
});
