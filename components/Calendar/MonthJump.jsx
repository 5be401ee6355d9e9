import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FIRST_DAY } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useToday } from "../../contexts/services";
import { lastDay, shiftMonth } from "../../utils/days";
import { clamp } from "../../utils/lists";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Dialog from "../Modal/Dialog";

const YEAR_STEPS = [
  { count: -10, icon: "chevron-double-left", key: "tenYearsBack" },
  { count: -1, icon: "chevron-left", key: "previous.year" },
  { count: 1, icon: "chevron-right", key: "next.year" },
  { count: 10, icon: "chevron-double-right", key: "tenYearsAhead" }
];

const yearOf = (day) => Number(day.slice(0, 4));

export default function MonthJump({ shown, onChoose, onCancel }) {
  const { wording, textScale } = useLook();
  const last = lastDay(useToday());
  const [year, setYear] = useState(yearOf(shown));
  const stepped = (count) => clamp(year + count, yearOf(FIRST_DAY), yearOf(last));
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));

  return (
    <Dialog title={wording.t("calendar.chooseMonth")} onCancel={onCancel}>
      <AppText type="slide" aria-live="polite" isCentered>
        {year}
      </AppText>
      <View style={styles.grid}>
        {YEAR_STEPS.map(({ count, icon, key }) => (
          <ActionButton
            key={key}
            icon={icon}
            label={wording.t(`calendar.${key}`)}
            disabled={stepped(count) === year}
            onPress={() => setYear(stepped(count))}
            style={styles.step}
          />
        ))}
      </View>
      <View style={styles.grid}>
        {months.map((month) => (
          <ActionButton
            key={month.slice(5)}
            tone={month === shown ? "main" : "chip"}
            text={wording.shortMonth(month)}
            label={wording.month(month)}
            disabled={month > last}
            onPress={() => onChoose(month)}
            style={[styles.month, { flexBasis: textScale > 1.15 ? "45%" : "30%" }]}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.tight },
  step: { flexGrow: 1 },
  month: { flexGrow: 1, paddingHorizontal: 0 }
});
