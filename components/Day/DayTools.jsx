import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { open } from "../common/navigation";
import Tappable from "../common/Tappable";
import { useAddTools } from "./useAddTools";

export default function DayTools({ day }) {
  const { wording, isShort, isNarrow, isTablet } = useLook();
  const tool = (name, icon) => ({
    icon,
    testID: name,
    text: wording.t(`${name}.short`),
    onPress: () => open(`/${name}/${day}`)
  });
  const tools = [
    ...useAddTools(day),
    tool("reorder", "swap-vertical"),
    tool("send", "share-variant-outline"),
    tool("remove", "trash-can-outline")
  ];

  return (
    <View style={[styles.bar, !isShort && styles.roomy]}>
      {tools.map(({ icon, text, label = text, ...rest }) => (
        <Tappable key={text} label={label} style={styles.tool} {...rest}>
          <Icon name={icon} />
          <AppText type={isNarrow ? "badge" : "tag"} maxScale={isTablet ? 2 : 1.15}>
            {text}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", borderTopWidth: 1, borderTopColor: colors.chip },
  roomy: { paddingVertical: 8 },
  tool: {
    flexGrow: 1,
    minWidth: "19%",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: 4,
    borderRadius: radii.cell
  }
});
