import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useWording } from "../../contexts/look";
import { useSetting } from "../../contexts/services";
import { useMovingQuery } from "../../contexts/useQuery";
import { useSound } from "../../contexts/useSound";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import { goBack } from "../common/navigation";
import Screen from "../common/Screen";
import { useRemoval } from "../Day/useRemoval";
import TitleBar from "../Header/TitleBar";
import ItemEditor from "./ItemEditor";
import ItemViewer from "./ItemViewer";

export default function ItemScreen() {
  const id = String(useLocalSearchParams().id);
  const { t, weekday } = useWording();
  const isLocked = useSetting("locked");
  const remove = useRemoval();
  const sound = useSound();
  // The neighbours are at hand, so a step shows at once and no keystroke lands on the wrong one.
  const around = useMovingQuery("itemAndNeighbours", id);
  const item = around?.ids.includes(id) && around.items[id];

  const { stop } = sound;
  useEffect(() => stop, [stop, id]);

  if (!item) {
    return (
      <Screen header={<TitleBar title={t("item.photo")} />}>
        {around === null && <EmptyState icon="image-off-outline" title={t("item.gone")} />}
      </Screen>
    );
  }

  const { ids, items } = around;
  const index = ids.indexOf(id);
  const stepTo = (other) => other && (() => items[other] && router.setParams({ id: other }));
  const leave = () => goBack(`/day/${item.calendarDate}`);
  const position = t("common.position", { number: index + 1, total: ids.length });
  const Body = isLocked ? ItemViewer : ItemEditor;

  const header = (
    <TitleBar title={`${weekday(item.calendarDate)} · ${position}`} onBack={leave}>
      {!isLocked && (
        <ActionButton
          testID="remove"
          tone="plain"
          icon="trash-can-outline"
          iconSize={28}
          label={t("remove.fromCalendar")}
          onPress={async () => (await remove([id])) && leave()}
        />
      )}
    </TitleBar>
  );

  return (
    <Screen header={header}>
      <Body
        item={item}
        sound={sound}
        onPrevious={stepTo(ids[index - 1])}
        onNext={stepTo(ids[index + 1])}
      />
    </Screen>
  );
}
