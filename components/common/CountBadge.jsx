import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import AppText from "./AppText";

export default function CountBadge({ count, type = "badge", style }) {
  return (
    <View style={[styles.badge, style]}>
      <AppText type={type} color={colors.white} maxScale={1.2} isCentered>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    minWidth: 19,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.ink
  }
});
