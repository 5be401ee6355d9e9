import { StyleSheet, View } from "react-native";
import { SETTING_RANGES } from "../../constants/settings";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useServices, useSetting } from "../../contexts/services";
import { clamp } from "../../utils/lists";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";

const NARROWEST_WORDS = 130;

/** Buttons, not a slider, so that it needs no drag. `unit` names a string under `formats`. */
export default function SettingStepper({ name, unit }) {
  const { wording, textScale } = useLook();
  const { actions, device } = useServices();
  const value = useSetting(name);
  const { min, max, step } = SETTING_RANGES[name];
  const text = wording.t(`settings.${name}`);
  const shown = (amount) => wording.t(`formats.${unit}`, { amount: wording.number(amount) });

  function button(key, icon, direction) {
    const next = clamp(Math.round((value + direction * step) * 10) / 10, min, max);
    function press() {
      actions.settings.change({ [name]: next });
      device.screen.announce(shown(next));
    }
    return (
      <ActionButton
        icon={icon}
        label={`${wording.t(key)}: ${text}`}
        disabled={next === value}
        onPress={press}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View accessible style={[styles.words, { flexBasis: NARROWEST_WORDS * textScale }]}>
        <AppText>{text}</AppText>
        <AppText type="heading">{shown(value)}</AppText>
      </View>
      <View style={styles.buttons}>
        {button("common.less", "minus", -1)}
        {button("common.more", "plus", 1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.tight,
    padding: spacing.snug,
    paddingLeft: spacing.gutter
  },
  words: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: "row", gap: spacing.tight }
});
