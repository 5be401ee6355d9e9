import { StyleSheet } from "react-native";
import { useWording } from "../../contexts/look";
import { hasSound } from "../../utils/items";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import SpokenCaption from "../Slideshow/SpokenCaption";
import ItemLayout from "./ItemLayout";
import ItemLinks from "./ItemLinks";

export default function ItemViewer({ item, sound, ...steps }) {
  const { t, date, time } = useWording();
  const isVideo = item.kind === "video";

  return (
    <ItemLayout item={item} soundOwner={sound.owner} pictureShare={0.36} {...steps}>
      <SpokenCaption item={item} soundOwner={sound.owner} />
      <ActionButton
        icon={isVideo ? "play" : "volume-high"}
        iconSize={32}
        text={t(isVideo ? "item.playVideo" : "item.speak")}
        disabled={!hasSound(item)}
        onPress={() => sound.tell(item)}
        style={styles.speak}
      />
      <ItemLinks item={item} />
      <AppText type="small" isCentered>
        {`${date(item.calendarDate)}, ${time(item.shownTime)}`}
      </AppText>
    </ItemLayout>
  );
}

const styles = StyleSheet.create({
  speak: { minHeight: 68 }
});
