import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useDayColor } from "../../contexts/services";
import AppText from "../common/AppText";
import Card from "../common/Card";
import CountBadge from "../common/CountBadge";
import Icon from "../common/Icon";
import { openDay } from "../common/navigation";
import Tappable from "../common/Tappable";
import Thumbnail from "../Picture/Thumbnail";
import DaysLeft from "./DaysLeft";

const PICTURE = { narrow: 96, phone: 140, tablet: 190 };
const NARROWEST_WORDS = 136;

export default function PlanCard({ plan, today, onSpeak }) {
  const { wording, isNarrow, isTablet, textScale } = useLook();
  const color = useDayColor(plan.day);
  const side = PICTURE[isNarrow ? "narrow" : isTablet ? "tablet" : "phone"];
  const date = `${wording.weekday(plan.day)} ${wording.nearDate(plan.day, today)}`;
  const sentence = wording.speakPlan(plan, today);
  const isCancelled = plan.cancelled === 1;

  return (
    <Card>
      <Tappable
        label={`${wording.t("item.speak")}: ${date}`}
        onPress={() => onSpeak(sentence)}
        style={[styles.band, { backgroundColor: color.band }]}
      >
        <AppText type="heading" color={color.text} maxScale={1.6} style={styles.fill}>
          {date}
        </AppText>
        <Icon name="volume-high" size={28} color={color.text} />
      </Tappable>
      <Tappable
        testID={`day-${plan.day}`}
        label={sentence}
        onPress={() => openDay(plan.day)}
        style={styles.body}
      >
        <View style={styles.row}>
          <View>
            <Thumbnail
              item={plan}
              isLarge
              style={[styles.picture, { width: side, height: side }]}
            />
            {plan.count > 1 && <CountBadge count={plan.count} type="label" style={styles.count} />}
          </View>
          <View style={[styles.words, { flexBasis: NARROWEST_WORDS * textScale }]}>
            {plan.caption !== "" && (
              <AppText
                type={isNarrow ? "heading" : "title"}
                maxScale={isNarrow ? 2 : 1.6}
                numberOfLines={4}
                style={isCancelled && styles.crossedOut}
              >
                {plan.caption}
              </AppText>
            )}
            <AppText color={isCancelled ? colors.rose : colors.text}>
              {isCancelled ? wording.t("item.cancelled") : wording.timeUntil(plan.day, today)}
            </AppText>
          </View>
        </View>
        {!isCancelled && <DaysLeft today={today} day={plan.day} />}
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  band: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline
  },
  body: { gap: spacing.cards, padding: spacing.cards },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.cards },
  picture: { borderRadius: radii.tile },
  count: { right: 6, bottom: 6, minWidth: 24 },
  words: { flexGrow: 1, flexShrink: 1, gap: 4 },
  crossedOut: { textDecorationLine: "line-through" }
});
