import {
  Camera,
  CircleLayer,
  MapView as MapboxView,
  ShapeSource,
  StyleURL,
  SymbolLayer
} from "@rnmapbox/maps";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { colors, TARGET } from "../constants/theme";
import { ignore } from "../utils/async";
import { boundsOf } from "../utils/places";
import { hasMapToken, prepareMapbox } from "./mapbox";

// Keeps one lone pin from being shown at the highest zoom.
const MARGIN_DEGREES = 0.004;
const PADDING = { paddingTop: 48, paddingRight: 48, paddingBottom: 48, paddingLeft: 48 };
const HITBOX = { width: TARGET, height: TARGET };
const SUM_OF_COUNTS = {
  count: [
    ["+", ["accumulated"], ["get", "count"]],
    ["get", "count"]
  ]
};
const PIN = {
  circleRadius: 22,
  circleColor: colors.main,
  circleStrokeWidth: 3,
  circleStrokeColor: colors.white
};
const CHOSEN_PIN = { ...PIN, circleRadius: 26, circleColor: colors.ink };
const COUNT = {
  textField: ["to-string", ["get", "count"]],
  textSize: 16,
  textColor: colors.white,
  textAllowOverlap: true
};

const featuresOf = (pins) => ({
  type: "FeatureCollection",
  features: pins.map(({ id, lat, lng, count }) => ({
    type: "Feature",
    properties: { itemId: id, count },
    geometry: { type: "Point", coordinates: [lng, lat] }
  }))
});

/**
 * Shows `pins`, each `{ id, lat, lng, count }`, fitted to all of them or to `focus`. A press calls
 * `onPinPress(itemId, pinIds)`, the latter being all the pins of a cluster. `onLoaded` says that
 * tiles show. Failure is never reported, because Android's map doesn't.
 */
export default function MapView({ pins, focus, chosenId, onPinPress, onLoaded }) {
  const [isPrepared, setIsPrepared] = useState(false);
  const source = useRef(null);
  const shape = useMemo(() => featuresOf(pins), [pins]);

  const { south, north, west, east } = useMemo(() => boundsOf(focus ?? pins), [focus, pins]);
  const bounds = useMemo(
    () => ({
      sw: [west - MARGIN_DEGREES, Math.max(-85, south - MARGIN_DEGREES)],
      ne: [east + MARGIN_DEGREES, Math.min(85, north + MARGIN_DEGREES)]
    }),
    [south, north, west, east]
  );

  useEffect(() => {
    if (hasMapToken()) prepareMapbox().then(() => setIsPrepared(true), ignore);
  }, []);

  async function press({ features: [pressed] }) {
    const size = pressed.properties.point_count;
    const leaves = size
      ? (await source.current.getClusterLeaves(pressed, size, 0)).features
      : [pressed];
    const ids = leaves.map((leaf) => leaf.properties.itemId);
    onPinPress(ids[0], ids);
  }

  if (!isPrepared) return null;

  return (
    <MapboxView
      style={StyleSheet.absoluteFill}
      styleURL={StyleURL.Street}
      logoEnabled
      attributionEnabled
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onDidFinishLoadingMap={onLoaded}
    >
      <Camera
        defaultSettings={{ bounds, padding: PADDING }}
        bounds={bounds}
        padding={PADDING}
        animationMode="none"
        animationDuration={0}
      />
      <ShapeSource
        ref={source}
        id="places"
        shape={shape}
        cluster
        clusterRadius={TARGET}
        clusterProperties={SUM_OF_COUNTS}
        hitbox={HITBOX}
        onPress={(event) => press(event).catch(ignore)}
      >
        <CircleLayer id="pins" style={PIN} />
        <CircleLayer
          id="chosen"
          filter={["==", ["get", "itemId"], chosenId ?? ""]}
          style={CHOSEN_PIN}
        />
        <SymbolLayer id="counts" style={COUNT} />
      </ShapeSource>
    </MapboxView>
  );
}
