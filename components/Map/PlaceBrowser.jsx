import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { groupIntoPlaces } from "../../utils/places";
import CardList from "../common/CardList";
import MapPane from "./MapPane";
import MonthFilter from "./MonthFilter";
import PinStrip from "./PinStrip";
import PlaceCard from "./PlaceCard";

/** The list is always offered, since a screen reader can't reach the pins. */
export default function PlaceBrowser({ rows, focusId }) {
  const { isWide } = useLook();
  const [month, setMonth] = useState("");
  // Item ids, which go on meaning the same places when new pictures regroup them.
  const [chosenIds, setChosenIds] = useState(focusId ? [focusId] : []);

  const places = useMemo(
    () => groupIntoPlaces(rows.filter(([, , , day]) => day.startsWith(month))),
    [rows, month]
  );
  const focus = useMemo(() => placesHolding(places, focusId ? [focusId] : []), [places, focusId]);
  const chosen = useMemo(() => placesHolding(places, chosenIds), [places, chosenIds]);

  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <MapPane
        pins={places}
        focus={focus.length > 0 ? focus : undefined}
        chosenId={chosen[0]?.id}
        onPinPress={(itemId, pinIds = [itemId]) => setChosenIds(pinIds)}
        style={isWide ? styles.sideMap : styles.map}
      />
      <View style={isWide ? styles.side : chosen.length === 0 && styles.fill}>
        {chosen.length > 0 ? (
          <PinStrip key={chosenIds[0]} places={chosen} onClose={() => setChosenIds([])} />
        ) : (
          <CardList
            data={places}
            columns={isWide ? 1 : undefined}
            header={<MonthFilter rows={rows} month={month} onChange={setMonth} />}
            renderCard={(place) => (
              <PlaceCard place={place} onPress={() => setChosenIds([place.id])} />
            )}
          />
        )}
      </View>
    </View>
  );
}

function placesHolding(places, itemIds) {
  const wanted = new Set(itemIds);
  return wanted.size > 0
    ? places.filter((place) => place.itemIds.some((id) => wanted.has(id)))
    : [];
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  map: { marginHorizontal: spacing.gutter, marginBottom: spacing.tight },
  sideMap: { flex: 1, marginLeft: spacing.gutter, marginBottom: spacing.cards },
  side: { width: "48%" }
});
