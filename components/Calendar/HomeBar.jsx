import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useSetting } from "../../contexts/services";
import ActionButton from "../common/ActionButton";
import { open } from "../common/navigation";
import LockButton from "../Lock/LockButton";
import NameOrToday from "./NameOrToday";
import PeriodStepper from "./PeriodStepper";
import ViewToggle from "./ViewToggle";

export default function HomeBar() {
  const { wording, isWide, isShort } = useLook();
  const isLocked = useSetting("locked");
  const { t } = wording;

  return (
    <View style={[styles.bar, !isShort && styles.roomy]}>
      <View style={[styles.name, isWide ? { width: isShort ? 96 : 140 } : styles.fill]}>
        <NameOrToday />
      </View>
      {isWide && <PeriodStepper style={styles.fill} />}
      {(isWide || isShort) && <ViewToggle isCompact={isShort} style={styles.toggle} />}
      <ActionButton
        tone="plain"
        icon="map-marker-outline"
        iconSize={28}
        label={t("map.title")}
        onPress={() => open("/map")}
      />
      <LockButton />
      {!isLocked && (
        <ActionButton
          tone="plain"
          icon="cog-outline"
          iconSize={28}
          label={t("settings.title")}
          onPress={() => open("/settings")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.tight },
  roomy: { paddingLeft: spacing.gutter, paddingRight: spacing.tight, paddingVertical: 6 },
  name: { alignItems: "flex-start" },
  fill: { flex: 1 },
  toggle: { width: 280, marginHorizontal: spacing.snug }
});
