import { useState } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { MINUTES_IN_DAY } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useServices } from "../../contexts/services";
import { useQuery } from "../../contexts/useQuery";
import { inOrder, moved } from "../../utils/lists";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import { returnToDay } from "../common/navigation";
import Screen from "../common/Screen";
import TitleBar from "../Header/TitleBar";
import ReorderRow from "./ReorderRow";

const DRAG_DISTANCE = 12;

/** Each move is saved at once. */
export default function ReorderScreen({ day }) {
  const { t } = useWording();
  const { actions, device } = useServices();
  const stored = useQuery("dayItems", day) ?? [];
  // Shown ahead of the database, so that a dropped row doesn't jump back for a moment.
  const [wanted, setWanted] = useState([]);
  const byId = new Map(stored.map((item) => [item.id, item]));
  const ids = inOrder([...byId.keys()], wanted);

  async function move(from, to) {
    if (from === to) return;
    const order = moved(ids, from, to);
    setWanted(order);
    device.screen.announce(t("common.position", { number: to + 1, total: ids.length }));
    if (!(await actions.editing.reorder(day, order))) setWanted([]);
  }

  const renderItem = ({ item: id, drag, isActive }) => {
    const index = ids.indexOf(id);
    return (
      <ReorderRow
        item={byId.get(id)}
        isLifted={isActive}
        onDrag={drag}
        onEarlier={index > 0 && (() => move(index, index - 1))}
        onLater={index < ids.length - 1 && (() => move(index, index + 1))}
      />
    );
  };

  return (
    <Screen header={<TitleBar title={t("reorder.title")} />}>
      {ids.length > MINUTES_IN_DAY ? (
        <EmptyState
          icon="swap-vertical"
          title={t("reorder.tooMany")}
          hint={t("errors.tooManyToReorder")}
        />
      ) : (
        <GestureHandlerRootView>
          <DraggableFlatList
            data={ids}
            keyExtractor={(id) => id}
            renderItem={renderItem}
            onDragEnd={({ from, to }) => move(from, to)}
            activationDistance={DRAG_DISTANCE}
            windowSize={5}
            containerStyle={styles.list}
          />
        </GestureHandlerRootView>
      )}
      <ActionButton
        tone="main"
        icon="check"
        text={t("common.done")}
        onPress={() => returnToDay(day)}
        style={styles.done}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  done: { marginHorizontal: spacing.gutter, marginVertical: spacing.snug }
});
