import { useState } from "react";
import { useWording } from "../../contexts/look";
import { useQuery } from "../../contexts/useQuery";
import { returnToDay } from "../common/navigation";
import TickScreen from "./TickScreen";
import { useRemoval } from "./useRemoval";

export default function RemoveScreen({ day }) {
  const { t } = useWording();
  const items = useQuery("dayItems", day) ?? [];
  const [ticked, setTicked] = useState(new Set());
  const remove = useRemoval();

  return (
    <TickScreen
      title={t("remove.title")}
      hint={t("remove.hint")}
      items={items}
      ticked={ticked}
      onTickedChange={setTicked}
      action={{
        testID: "remove",
        icon: "trash-can-outline",
        text: t("remove.action", { count: ticked.size }),
        onPress: async () => (await remove([...ticked])) && returnToDay(day)
      }}
    />
  );
}
