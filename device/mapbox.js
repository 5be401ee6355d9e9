import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import Constants from "expo-constants";

const token = () => Constants.expoConfig?.extra?.mapboxToken;

/** Android crashes if a map is made without a public token. */
export const hasMapToken = () => typeof token() === "string" && token().startsWith("pk.");

/** In this order: turning telemetry off makes a temporary map on Android. */
export async function prepareMapbox() {
  await setAccessToken(token());
  setTelemetryEnabled(false);
}
