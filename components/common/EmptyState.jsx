import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "./AppText";
import Emblem from "./Emblem";

export default function EmptyState({ icon, title, hint, children }) {
  return (
    <ScrollView contentContainerStyle={styles.state}>
      <Emblem icon={icon} />
      <AppText type="title" maxScale={1.5} isCentered>
        {title}
      </AppText>
      {hint && <AppText isCentered>{hint}</AppText>}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 480,
    gap: spacing.cards,
    padding: spacing.gutter
  }
});
