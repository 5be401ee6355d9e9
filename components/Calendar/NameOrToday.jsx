import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useToday } from "../../contexts/services";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import { usePeriod } from "./usePeriod";

/** The app's name gives its place to the way back, so that no other control has to move. */
export default function NameOrToday() {
  const { wording, isShort, textScale } = useLook();
  const period = usePeriod();
  const today = useToday();

  if (period.holdsToday) {
    return (
      <AppText
        type="name"
        role="heading"
        color={colors.rose}
        maxScale={isShort ? 0.8 : 1}
        style={styles.name}
      >
        Dagsaga
      </AppText>
    );
  }
  return (
    <ActionButton
      icon="calendar-today-outline"
      text={isShort || textScale > 1.2 ? undefined : wording.t("time.today")}
      label={wording.t("calendar.backToToday")}
      onPress={() => period.show(today)}
    />
  );
}

const styles = StyleSheet.create({
  // The last letter leans out of its box.
  name: { paddingRight: 4 }
});
