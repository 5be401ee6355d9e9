import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useDevice } from "../../contexts/services";
import Banner from "../common/Banner";

const PATIENCE_MS = 4000;
const RETRY_MS = 30_000;

/** Android's map never reports an error, so only a timer can tell that tiles aren't coming. */
export default function MapPane({ style, ...mapProps }) {
  const wording = useWording();
  const { MapView, hasMapToken } = useDevice();
  const [status, setStatus] = useState("loading");
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (status === "loaded") return;
    // Mapbox asks again for tiles by itself, but not for a style that was refused.
    const timer =
      status === "loading"
        ? setTimeout(() => setStatus("late"), PATIENCE_MS)
        : setTimeout(() => setAttempt(attempt + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [status, attempt]);

  const message = <Banner icon="wifi-off" text={wording.t("map.needsInternet")} />;
  if (!hasMapToken()) return <View style={style}>{message}</View>;

  return (
    <View style={[styles.pane, style]}>
      {status === "late" && message}
      <View style={styles.map}>
        <MapView key={attempt} onLoaded={() => setStatus("loaded")} {...mapProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.tight },
  map: { flex: 1, overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.chip }
});
