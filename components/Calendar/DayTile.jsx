import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useDayColor } from "../../contexts/services";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";
import Thumbnail from "../Picture/Thumbnail";

const PICTURE = { short: 44, phone: 60, tablet: 120 };

export default function DayTile({ text, icon, day, cover, onPress }) {
  const { isShort, isNarrow, isTablet } = useLook();
  const { tint } = useDayColor(day);
  const side = PICTURE[isShort ? "short" : isTablet ? "tablet" : "phone"];
  const round = [styles.round, { width: side, height: side }];

  return (
    <Tappable label={text} onPress={onPress} style={[styles.tile, { backgroundColor: tint }]}>
      {cover ? (
        <Thumbnail item={cover} style={round} />
      ) : (
        <View style={[round, styles.blank]}>
          <Icon name={icon} size={side / 2} />
        </View>
      )}
      <AppText
        type="label"
        color={colors.ink}
        maxScale={isTablet ? 1.6 : isNarrow ? 1 : 1.1}
        isCentered
      >
        {text}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingVertical: spacing.tight,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.hairline
  },
  round: { borderRadius: radii.round, borderWidth: 2, borderColor: colors.white },
  blank: { alignItems: "center", justifyContent: "center", backgroundColor: colors.chip }
});
