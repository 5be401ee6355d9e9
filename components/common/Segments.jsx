import { StyleSheet, View } from "react-native";
import { colors, radii, shadow, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** A choice between a few `options`, each `{ value, text, icon }`. */
export default function Segments({ label, options, value, onChange, disabled, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          label={option.text}
          aria-checked={option.value === value}
          disabled={disabled}
          onPress={() => option.value !== value && onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Icon name={option.icon} size={24} />
          <AppText type="label" maxScale={1.2}>
            {option.text}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.chip
  },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tight,
    borderRadius: radii.round
  },
  chosen: { ...shadow, backgroundColor: colors.card }
});
