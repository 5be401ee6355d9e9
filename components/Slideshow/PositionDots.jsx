import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { clamp } from "../../utils/lists";
import Thumbnail from "../Picture/Thumbnail";

const MOST_DOTS = 13;
const CURRENT = 28;
const DOT = 10;

/** How far the story has come, for those who don't read numbers. A small end dot means "more". */
export default function PositionDots({ count, index, item }) {
  const shown = Math.min(count, MOST_DOTS);
  const first = clamp(index - Math.floor(shown / 2), 0, count - shown);
  const last = first + shown - 1;
  const hidesMore = (at) => (at === first && first > 0) || (at === last && last < count - 1);

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: shown }, (_, offset) => first + offset).map((at) =>
        at === index && item ? (
          <Thumbnail key="current" item={item} style={styles.current} />
        ) : (
          <View key={at} style={[styles.dot, hidesMore(at) && styles.small]} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.snug,
    height: CURRENT,
    marginTop: spacing.tight
  },
  current: { width: CURRENT, height: CURRENT, borderRadius: 7 },
  dot: { width: DOT, height: DOT, borderRadius: radii.round, backgroundColor: colors.muted },
  small: { transform: [{ scale: 0.5 }] }
});
