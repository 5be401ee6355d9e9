import { StyleSheet, View } from "react-native";
import { spacing, TARGET } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useQuery } from "../../contexts/useQuery";
import { daysFrom } from "../../utils/days";
import WeekColumn from "./WeekColumn";

export default function WeekView({ monday }) {
  const { isShort } = useLook();
  const days = daysFrom(monday, 7);
  const covers = useQuery("covers", days[0], days[6]);

  return (
    <View style={[styles.week, { paddingVertical: isShort ? 4 : spacing.cards }]}>
      {days.map((day) => (
        <WeekColumn key={day} day={day} count={covers?.[day]?.count ?? 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, flexDirection: "row", minHeight: 4 * TARGET }
});
