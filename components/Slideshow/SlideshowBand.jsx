import { StyleSheet, View } from "react-native";
import { spacing, TARGET } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useDayColor } from "../../contexts/services";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";

export default function SlideshowBand({ day, number, count, onClose }) {
  const { wording, isShort } = useLook();
  const { text: color } = useDayColor(day);

  return (
    <View style={[styles.band, !isShort && styles.tall]}>
      <ActionButton
        tone="plain"
        icon="close"
        iconSize={30}
        color={color}
        label={wording.t("common.close")}
        onPress={onClose}
      />
      <AppText
        type="title"
        role="heading"
        color={color}
        maxScale={1.1}
        isCentered
        style={styles.title}
      >
        {wording.weekday(day)}
      </AppText>
      <AppText type="label" color={color} maxScale={1.2} isCentered style={styles.position}>
        {count > 0 && `${number} / ${count}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.tight },
  tall: { paddingVertical: spacing.tight },
  title: { flex: 1 },
  position: { minWidth: TARGET }
});
