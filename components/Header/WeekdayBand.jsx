import { StyleSheet, View } from "react-native";
import { radii, spacing, TARGET } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useDayColor, useToday } from "../../contexts/services";
import { useSound } from "../../contexts/useSound";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { goBack } from "../common/navigation";
import Tappable from "../common/Tappable";

export default function WeekdayBand({ day }) {
  const { wording, isShort, isNarrow } = useLook();
  const today = useToday();
  const { text: color } = useDayColor(day);
  const sound = useSound();
  const spoken = wording.speakDay(day, today);
  const date = isNarrow ? wording.nearDate(day, today) : wording.date(day);

  return (
    <View style={[styles.band, !isShort && styles.tall]}>
      <ActionButton
        tone="plain"
        icon="chevron-left"
        iconSize={30}
        color={color}
        label={wording.t("common.back")}
        onPress={goBack}
      />
      <Tappable
        label={`${wording.t("day.say")}: ${spoken}`}
        onPress={() => sound.say(spoken)}
        style={styles.speaker}
      >
        <View style={styles.words}>
          <AppText type="slide" color={color} maxScale={1.2} isCentered>
            {wording.weekday(day)}
          </AppText>
          <AppText type="small" color={color} maxScale={1.5} isCentered>
            {[wording.nearDayName(day, today), date].filter(Boolean).join(" · ")}
          </AppText>
        </View>
        <Icon name="volume-high" size={28} color={color} style={styles.icon} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.tight,
    paddingVertical: 4
  },
  tall: { paddingVertical: spacing.cards },
  speaker: { flex: 1, flexDirection: "row", alignItems: "center", borderRadius: radii.tile },
  words: { flex: 1 },
  icon: { width: TARGET, textAlign: "center" }
});
