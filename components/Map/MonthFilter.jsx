import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { monthOf } from "../../utils/days";
import { groupBy } from "../../utils/lists";
import ChoiceRow from "../Rows/ChoiceRow";
import RowGroup from "../Rows/RowGroup";

const newestFirst = ([one], [other]) => (one < other ? 1 : -1);

/** Offers only the months that have a place. The empty month means all. */
export default function MonthFilter({ rows, month, onChange }) {
  const wording = useWording();
  const options = useMemo(
    () => [
      { value: "", text: wording.t("map.allMonths"), detail: wording.pictures(rows.length) },
      ...[...groupBy(rows, ([, , , day]) => monthOf(day))]
        .sort(newestFirst)
        .map(([value, group]) => ({
          value,
          text: wording.month(value),
          detail: wording.pictures(group.length)
        }))
    ],
    [rows, wording]
  );

  return (
    <RowGroup style={styles.filter}>
      <ChoiceRow
        icon="calendar-month-outline"
        text={wording.t("calendar.month")}
        options={options}
        value={month}
        onChange={onChange}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  filter: { margin: spacing.tight }
});
