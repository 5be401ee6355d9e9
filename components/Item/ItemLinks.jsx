import { useNavigation } from "expo-router";
import { useWording } from "../../contexts/look";
import { open, showOnMap } from "../common/navigation";
import Row from "../Rows/Row";
import RowGroup from "../Rows/RowGroup";

/** Where an item leads, below any rows that are handed in. */
export default function ItemLinks({ item, children }) {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {children}
      {item.lat !== null && (
        <Row
          icon="map-marker-outline"
          text={t("item.showOnMap")}
          onPress={() => showOnMap(item.id, navigation.getState())}
        />
      )}
      <Row
        icon="play-box-outline"
        text={t("item.playFromHere")}
        onPress={() => open(`/slideshow/${item.calendarDate}?from=${item.id}`)}
      />
    </RowGroup>
  );
}
