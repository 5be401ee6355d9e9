import { useLocalSearchParams } from "expo-router";
import { useWording } from "../../contexts/look";
import { useQuery } from "../../contexts/useQuery";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";
import TitleBar from "../Header/TitleBar";
import PlaceBrowser from "./PlaceBrowser";

export default function MapScreen() {
  const { t } = useWording();
  const { item: focusId } = useLocalSearchParams();
  const rows = useQuery("locatedItems");

  return (
    <Screen header={<TitleBar title={t("map.title")} />}>
      {rows?.length === 0 && (
        <EmptyState
          icon="map-marker-off-outline"
          title={t("map.empty")}
          hint={t("map.emptyHint")}
        />
      )}
      {rows?.length > 0 && <PlaceBrowser key={focusId} rows={rows} focusId={focusId} />}
    </Screen>
  );
}
