import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import Icon from "./Icon";

/** The picture that a state has, for those who don't read. */
export default function Emblem({ icon }) {
  const size = useLook().isShort ? 72 : 104;
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={colors.rose} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.soft
  }
});
