import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useAppStore } from "../../contexts/services";
import AppText from "../common/AppText";
import Progress from "../common/Progress";

export default function ImportProgress() {
  const { t } = useWording();
  const progress = useAppStore("phone", (phone) => phone.importProgress);
  if (!progress) return null;

  const text = t("calendar.importing", { number: progress.count });
  return (
    <View style={styles.strip}>
      <AppText type="small" maxScale={1.3}>
        {text}
      </AppText>
      <Progress label={text} share={progress.share} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 4, paddingHorizontal: spacing.gutter, paddingBottom: spacing.tight }
});
