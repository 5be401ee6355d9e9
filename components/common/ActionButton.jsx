import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

const TONES = {
  main: { ground: colors.main, ink: colors.white },
  soft: { ground: colors.soft, ink: colors.text },
  chip: { ground: colors.chip, ink: colors.text },
  live: { ground: colors.recording, ink: colors.white },
  plain: { ink: colors.text }
};

/** Shows `text`, an icon, or both. `label` is what a screen reader says, where that differs. */
export default function ActionButton({
  text,
  label = text,
  icon,
  iconSize,
  isIconLast,
  tone = "soft",
  color,
  style,
  ...rest
}) {
  const { ground, ink } = TONES[tone];
  return (
    <Tappable
      label={label}
      style={[
        styles.button,
        text && styles.withText,
        isIconLast && styles.reversed,
        ground && { backgroundColor: ground },
        style
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={iconSize} color={color ?? ink} />}
      {text && (
        <AppText type="heading" color={color ?? ink} isCentered style={styles.text}>
          {text}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tight,
    maxWidth: "100%",
    borderRadius: radii.tile
  },
  withText: { paddingHorizontal: spacing.snug, paddingVertical: spacing.tight },
  reversed: { flexDirection: "row-reverse" },
  text: { flexShrink: 1 }
});
