import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import RowGroup from "../Rows/RowGroup";

export default function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      <AppText
        type="heading"
        role="heading"
        aria-level={2}
        color={colors.rose}
        maxScale={1.7}
        style={styles.text}
      >
        {title}
      </AppText>
      <RowGroup>{children}</RowGroup>
      {note && (
        <AppText type="small" style={styles.text}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.tight },
  text: { paddingHorizontal: spacing.tight }
});
