import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useToday } from "../../contexts/services";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";

export default function FileSummary({
  kind,
  day,
  firstDay,
  lastDay,
  pictures,
  captions,
  recordings
}) {
  const wording = useWording();
  const today = useToday();
  const facts = [
    ["image-multiple-outline", wording.pictures(pictures)],
    ["text", wording.t("count.captions", { count: captions })],
    ["microphone-outline", wording.t("count.recordings", { count: recordings })]
  ];
  if (firstDay !== lastDay)
    facts.push(["calendar-outline", wording.range(firstDay, lastDay, today)]);

  return (
    <Card style={styles.card}>
      <AppText type="heading">
        {wording.t(`transfer.holds.${kind}`, { date: wording.date(day) })}
      </AppText>
      {facts.map(([icon, text]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={22} />
          <AppText maxScale={1.6} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight, padding: spacing.gutter },
  fact: { flexDirection: "row", alignItems: "center", gap: spacing.snug },
  text: { flex: 1 }
});
