import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Screen from "../common/Screen";
import TitleBar from "../Header/TitleBar";
import CardList from "../common/CardList";
import ItemCard from "./ItemCard";

/** Choosing some of a day's items for an `action`. `ticked` is a Set of ids. */
export default function TickScreen({ title, hint, items, ticked, onTickedChange, action, note }) {
  const { t } = useWording();
  const areAllTicked = items.every((item) => ticked.has(item.id));

  function toggle(id) {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    onTickedChange(next);
  }

  const header = (
    <TitleBar title={title}>
      <ActionButton
        tone="plain"
        icon={
          areAllTicked
            ? "checkbox-multiple-marked-circle"
            : "checkbox-multiple-marked-circle-outline"
        }
        label={t(areAllTicked ? "common.selectNone" : "common.selectAll")}
        onPress={() => onTickedChange(new Set(areAllTicked ? [] : items.map((item) => item.id)))}
      />
    </TitleBar>
  );

  return (
    <Screen header={header}>
      <CardList
        data={items}
        header={
          <AppText type="small" isCentered style={styles.hint}>
            {hint}
          </AppText>
        }
        renderCard={(item) => (
          <ItemCard item={item} isTicked={ticked.has(item.id)} onPress={() => toggle(item.id)} />
        )}
      />
      <View style={styles.footer}>
        {note}
        <ActionButton tone="main" disabled={ticked.size === 0} {...action} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.tight, paddingBottom: spacing.tight },
  footer: { gap: spacing.tight, paddingHorizontal: spacing.gutter, paddingVertical: spacing.snug }
});
