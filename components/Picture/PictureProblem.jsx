import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const ICONS = {
  missing: "image-off-outline",
  noAccess: "image-lock-outline",
  needsInternet: "cloud-off-outline",
  unreadable: "image-broken-variant"
};

/** Fills the picture's place, or with `isNote` lies along the foot of its thumbnail. */
export default function PictureProblem({ problem, hasText, isNote }) {
  const { t } = useWording();
  return (
    <View style={isNote ? styles.note : styles.fill}>
      <Icon name={ICONS[problem]} size={hasText ? 32 : 20} />
      {hasText && (
        <AppText type="tag" maxScale={isNote ? 1.5 : 1.1} isCentered style={styles.text}>
          {t(`picture.${problem}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    padding: 4,
    backgroundColor: colors.chip
  },
  note: {
    position: "absolute",
    bottom: spacing.tight,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tight,
    maxWidth: "94%",
    paddingHorizontal: spacing.snug,
    paddingVertical: 4,
    borderRadius: radii.cell,
    backgroundColor: colors.notice
  },
  text: { flexShrink: 1 }
});
