import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";

/** `children` stand at the end of the row, in place of the chevron. */
export default function Row({ icon, text, detail, label = text, children, ...rest }) {
  const { isCramped } = useLook();
  return (
    <Tappable
      label={label}
      accessibilityHint={label === text ? detail : undefined}
      style={styles.row}
      {...rest}
    >
      {icon && !isCramped && <Icon name={icon} />}
      <View style={[styles.words, isCramped && children && styles.whole]}>
        <AppText>{text}</AppText>
        {detail && <AppText type="small">{detail}</AppText>}
      </View>
      {children ?? <Icon name="chevron-right" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.snug,
    minHeight: 60,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.cards,
    paddingVertical: 10
  },
  words: { flexGrow: 1, flexBasis: 0, gap: 2 },
  whole: { flexBasis: "100%" }
});
