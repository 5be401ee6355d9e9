import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import Icon from "./Icon";

const SIZE = 30;

export default function Tick({ isOn, style }) {
  return (
    <View style={[styles.ring, isOn && styles.on, style]}>
      {isOn && <Icon name="check" size={20} color={colors.white} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.muted,
    backgroundColor: colors.card
  },
  on: { borderColor: colors.main, backgroundColor: colors.main }
});
