import { StyleSheet, View } from "react-native";
import { useLook } from "../../contexts/look";
import { dayNumber } from "../../utils/days";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

export default function DayNumber({ day, isComing, color, style }) {
  const { isShort } = useLook();
  return (
    <View style={[styles.band, { backgroundColor: color.band }, style]}>
      <AppText type={isShort ? "tag" : "heading"} color={color.text} maxScale={1.15}>
        {dayNumber(day)}
      </AppText>
      {isComing && <Icon testID="coming-mark" name="arrow-right" size={13} color={color.text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: "row", alignItems: "center", justifyContent: "center", paddingTop: 2 }
});
