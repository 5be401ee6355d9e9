import { StyleSheet, View } from "react-native";
import { spacing, TARGET } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useDevice } from "../../contexts/services";
import { useDeviceAnswer } from "../../contexts/useDeviceAnswer";
import AppText from "../common/AppText";
import Section from "./Section";

export default function StorageSection() {
  const { t, bytes } = useWording();
  const { files } = useDevice();
  const amounts = {
    used: useDeviceAnswer(files.usedBytes),
    free: useDeviceAnswer(files.freeBytes)
  };

  return (
    <Section title={t("settings.sections.storage")}>
      {Object.entries(amounts).map(([name, count]) => (
        <View key={name} accessible style={styles.row}>
          <AppText>{t(`settings.storage.${name}`)}</AppText>
          <AppText type="heading">{typeof count === "number" ? bytes(count) : "–"}</AppText>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.snug,
    minHeight: TARGET,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight
  }
});
