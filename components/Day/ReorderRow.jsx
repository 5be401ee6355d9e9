import { Pressable, StyleSheet, View } from "react-native";
import { colors, radii, shadow, spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Thumbnail from "../Picture/Thumbnail";

const PICTURE = { phone: 64, tablet: 110 };

export default function ReorderRow({ item, isLifted, onDrag, onEarlier, onLater }) {
  const { wording, isTablet, isNarrow } = useLook();
  const side = PICTURE[isTablet ? "tablet" : "phone"];

  const arrow = (key, icon, onPress) => (
    <ActionButton
      icon={icon}
      label={`${wording.t(key)}: ${wording.describeItem(item)}`}
      disabled={!onPress}
      onPress={onPress}
    />
  );

  return (
    <View
      testID={`item-${item.id}`}
      style={[styles.row, isNarrow && styles.narrow, isLifted && styles.lifted]}
    >
      {/* Only for fingers: the arrows do the same for everyone. */}
      <Pressable
        testID="drag-handle"
        aria-hidden
        tabIndex={-1}
        onPressIn={onDrag}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={22} color={colors.muted} />
        <Thumbnail item={item} style={[styles.picture, { width: side, height: side }]} />
      </Pressable>
      <View style={styles.words}>
        <AppText type="tag" maxScale={1.4}>
          {wording.time(item.shownTime)}
        </AppText>
        <AppText type="small" numberOfLines={2} maxScale={1.4}>
          {item.caption}
        </AppText>
      </View>
      {arrow("reorder.earlier", "arrow-up", onEarlier)}
      {arrow("reorder.later", "arrow-down", onLater)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...shadow,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginHorizontal: spacing.gutter,
    marginVertical: 6,
    padding: spacing.tight,
    paddingLeft: 0,
    borderRadius: radii.tile,
    backgroundColor: colors.card
  },
  narrow: { marginHorizontal: spacing.tight },
  lifted: { backgroundColor: colors.chip },
  handle: { flexDirection: "row", alignItems: "center", marginRight: 4, touchAction: "none" },
  picture: { borderRadius: radii.cell },
  words: { flex: 1 }
});
