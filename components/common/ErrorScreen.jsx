import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { Refusal } from "../../utils/Refusal";
import ActionButton from "./ActionButton";
import EmptyState from "./EmptyState";

export default function ErrorScreen({ error, retry }) {
  const { t } = useWording();
  const reason = error instanceof Refusal ? error.reason : "unexpected";
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={t("errors.title")}
        hint={t(`errors.${reason}`)}
      >
        <ActionButton tone="main" icon="refresh" text={t("common.tryAgain")} onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page }
});
