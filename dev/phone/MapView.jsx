import { useEffect, useEffectEvent, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useSize } from "../../components/common/useSize";
import { useWording } from "../../contexts/look";
import { groupBy } from "../../utils/lists";
import { boundsOf } from "../../utils/places";
import { state } from "./state";

const PIN_ROOM = 60;
const EDGE = 36;

/** Pins that would overlap are drawn as one. */
function plot(pins, { width, height }) {
  const { south, north, west, east } = boundsOf(pins);
  const slot = (share, length) => {
    const steps = Math.floor((length - 2 * EDGE) / PIN_ROOM);
    return steps < 1 || Number.isNaN(share)
      ? length / 2
      : EDGE + (Math.round(share * steps) / steps) * (length - 2 * EDGE);
  };
  const placed = pins.map((pin) => ({
    pin,
    left: slot(((pin.lng - west + 360) % 360) / (east - west), width),
    top: slot((north - pin.lat) / (north - south), height)
  }));
  return [...groupBy(placed, ({ left, top }) => `${left} ${top}`).values()].map((group) => ({
    position: { left: group[0].left, top: group[0].top },
    ids: group.map(({ pin }) => pin.id),
    count: group.reduce((sum, { pin }) => sum + pin.count, 0)
  }));
}

export default function MapView({ pins, chosenId, onPinPress, onLoaded }) {
  const wording = useWording();
  const isOnline = useStore(state, (values) => values.isOnline);
  const [size, onLayout] = useSize();
  const clusters = useMemo(() => (size ? plot(pins, size) : []), [pins, size]);

  const load = useEffectEvent(onLoaded);
  useEffect(() => {
    if (isOnline) load();
  }, [isOnline]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <ul className={isOnline ? "phone-map has-tiles" : "phone-map"}>
        {clusters.map(({ position, ids, count }) => (
          <li key={ids[0]} style={position}>
            <button
              data-testid="pin"
              aria-label={wording.describePin(count)}
              aria-pressed={ids.includes(chosenId)}
              onClick={() => onPinPress(ids[0], ids)}
            >
              {count}
            </button>
          </li>
        ))}
      </ul>
    </View>
  );
}
