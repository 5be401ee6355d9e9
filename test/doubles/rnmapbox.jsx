import { useEffect, useImperativeHandle } from "react";
import { Pressable, View } from "react-native";
import { groupBy } from "../../utils/lists";
import { listen, native, os } from "./os";

export const StyleURL = { Street: "mapbox://styles/mapbox/streets-v11" };

function requireToken() {
  if (!os.mapbox.token) throw new Error("Android crashes without a token");
}

export const setAccessToken = native((token) => (os.mapbox.token = token));

export function setTelemetryEnabled(isOn) {
  requireToken();
  os.mapbox.hasTelemetry = isOn;
}

/** Like Android's, it never reports an error. */
export function MapView({ onDidFinishLoadingMap, ...props }) {
  requireToken();
  useEffect(() => {
    const load = () => os.isOnline && onDidFinishLoadingMap();
    load();
    const subscription = listen(os.events, "network", load);
    return () => subscription.remove();
  }, [onDidFinishLoadingMap]);
  return <View testID="mapbox" {...props} />;
}

/** Points in the same whole degree make a cluster. */
export function ShapeSource({ ref, shape, onPress }) {
  const groups = [
    ...groupBy(shape.features, ({ geometry }) => `${geometry.coordinates.map(Math.floor)}`).values()
  ];
  useImperativeHandle(ref, () => ({
    getClusterLeaves: native(({ properties }, limit, offset) => ({
      features: groups[properties.cluster_id].slice(offset, offset + limit)
    }))
  }));

  return groups.map((group, index) => {
    const cluster = { properties: { cluster_id: index, point_count: group.length } };
    const features = [group.length > 1 ? cluster : group[0]];
    return <Pressable key={index} testID="pin" onPress={() => onPress({ features })} />;
  });
}

export const Camera = (props) => <View testID="map-camera" {...props} />;
export const CircleLayer = View;
export const SymbolLayer = View;
