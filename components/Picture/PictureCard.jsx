import { StyleSheet, View } from "react-native";
import { colors, radii, shadow, spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import Tappable from "../common/Tappable";
import Thumbnail from "./Thumbnail";

const PICTURE = { phone: 120, tablet: 180 };

/** A picture with words beside it, or below it where large text needs the whole width. */
export default function PictureCard({ item, children, ...rest }) {
  const { isTablet, isCramped } = useLook();
  const side = PICTURE[isTablet ? "tablet" : "phone"];
  const isRow = !isCramped;
  const picture = isRow ? { width: side, minHeight: side } : { width: "100%", aspectRatio: 4 / 3 };

  return (
    <Tappable style={[styles.card, isRow && styles.row]} {...rest}>
      {item ? <Thumbnail item={item} isLarge style={picture} /> : <View style={picture} />}
      <View style={[styles.words, isRow && styles.fill]}>{children}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { ...shadow, borderRadius: radii.card, backgroundColor: colors.card },
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  words: {
    justifyContent: "space-between",
    gap: 4,
    paddingHorizontal: spacing.cards,
    paddingVertical: spacing.snug
  }
});
