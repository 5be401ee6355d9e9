import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { radii } from "../../constants/theme";

const HEIGHT = 8;

export default function Progress({ label, share }) {
  return (
    <View style={styles.track}>
      <ProgressBar aria-label={label} animatedValue={share} style={styles.track} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radii.round }
});
