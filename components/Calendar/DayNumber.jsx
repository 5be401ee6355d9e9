import { StyleSheet, View } from "react-native";
import { dayNumber } from "../../utils/days";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

export default function DayNumber({ day, isComing, isSmall, color, style }) {
  return (
    <View style={[styles.band, { backgroundColor: color.band }, style]}>
      <AppText type={isSmall ? "tag" : "heading"} color={color.text} maxScale={1.15}>
        {dayNumber(day)}
      </AppText>
      {isComing && <Icon testID="coming-mark" name="arrow-right" size={13} color={color.text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: "row", alignItems: "center", justifyContent: "center", paddingTop: 2 }
});
