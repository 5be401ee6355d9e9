import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import Row from "./Row";

const KNOB = 24;

// The switch is only drawn: the whole row is the control, so there is one large target.
export default function SwitchRow({ isOn, onChange, ...rest }) {
  return (
    <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...rest}>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: radii.round, backgroundColor: colors.muted },
  on: { alignItems: "flex-end", backgroundColor: colors.main },
  knob: { width: KNOB, height: KNOB, borderRadius: radii.round, backgroundColor: colors.white }
});
