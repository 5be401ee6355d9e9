import { StyleSheet, View } from "react-native";
import { colors, radii, shadow } from "../../constants/theme";

export default function Card({ style, ...rest }) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...shadow, backgroundColor: colors.card, borderRadius: radii.card, overflow: "hidden" }
});
