import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useToday } from "../../contexts/services";
import { useQuery } from "../../contexts/useQuery";
import { shiftDay } from "../../utils/days";
import { open, openDay } from "../common/navigation";
import DayTile from "./DayTile";

export default function DayTiles() {
  const { wording, isWide, isShort, isTablet } = useLook();
  const today = useToday();
  const yesterday = shiftDay(today, -1);
  const covers = useQuery("covers", yesterday, today);
  const [plan] = useQuery("plans", today, 1) ?? [];
  const { t } = wording;

  return (
    <View
      style={[
        styles.tiles,
        isShort && styles.tight,
        isWide && [styles.column, { width: isTablet ? 190 : 124 }]
      ]}
    >
      <DayTile
        text={t("time.yesterday")}
        icon="history"
        day={yesterday}
        cover={covers?.[yesterday]}
        onPress={() => openDay(yesterday)}
      />
      <DayTile
        text={t("time.today")}
        icon="white-balance-sunny"
        day={today}
        cover={covers?.[today]}
        onPress={() => openDay(today)}
      />
      <DayTile
        text={t("time.coming")}
        icon="arrow-right"
        day={plan?.day ?? shiftDay(today, 1)}
        cover={plan}
        onPress={() => open("/coming")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    gap: spacing.snug,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cards
  },
  tight: { gap: spacing.tight, paddingHorizontal: spacing.tight, paddingVertical: spacing.tight },
  column: { flexDirection: "column", paddingVertical: 0 }
});
