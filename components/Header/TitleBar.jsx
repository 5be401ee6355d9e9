import { StyleSheet, View } from "react-native";
import { spacing, TARGET } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import { goBack } from "../common/navigation";

export default function TitleBar({ title, onBack = goBack, children }) {
  const { t } = useWording();
  return (
    <View style={styles.bar}>
      <ActionButton
        tone="plain"
        icon="chevron-left"
        iconSize={30}
        label={t("common.back")}
        onPress={onBack}
      />
      <AppText type="heading" role="heading" maxScale={1.5} isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.tight,
    paddingVertical: 4
  },
  title: { flex: 1 },
  end: { minWidth: TARGET }
});
