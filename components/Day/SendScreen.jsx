import { useState } from "react";
import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import { useQuery } from "../../contexts/useQuery";
import { hasWords } from "../../utils/items";
import Banner from "../common/Banner";
import TickScreen from "./TickScreen";

// What nobody has told about may be private, so it is never sent by default.
const toldPhotos = (items) => items.filter((item) => item.kind === "photo" && hasWords(item));

export default function SendScreen({ day }) {
  const { t } = useWording();
  const { transfer } = useActions();
  const items = useQuery("dayItems", day) ?? [];
  const [chosen, setChosen] = useState(null);
  const ticked = chosen ?? new Set(toldPhotos(items).map((item) => item.id));
  const hasVideo = items.some((item) => item.kind === "video" && ticked.has(item.id));

  return (
    <TickScreen
      title={t("send.title")}
      hint={t("send.hint")}
      items={items}
      ticked={ticked}
      onTickedChange={setChosen}
      note={hasVideo && <Banner icon="map-marker-alert-outline" text={t("send.videoWarning")} />}
      action={{
        testID: "confirm",
        icon: "share-variant-outline",
        text: t("send.action", { count: ticked.size }),
        onPress: () => transfer.sendDay(day, [...ticked])
      }}
    />
  );
}
