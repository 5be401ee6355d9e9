import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

export default function Banner({ icon, text, style, children }) {
  return (
    <View style={[styles.banner, style]}>
      <View role="alert" style={styles.message}>
        <Icon name={icon} color={colors.ink} />
        <AppText type="small" color={colors.ink} style={styles.text}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.tight,
    padding: spacing.snug,
    borderRadius: radii.tile,
    backgroundColor: colors.notice
  },
  message: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.snug,
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 300
  },
  text: { flex: 1 }
});
