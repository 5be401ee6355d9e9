import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from "expo-location";
import pTimeout from "p-timeout";
import { ignore } from "../utils/async";
import { placeOf } from "../utils/places";

const FIX_MS = 15_000;
const RECENT_MS = 5 * 60_000;

/** `{ lat, lng }` or null. Indoors a fix may never come, and the call has no timeout of its own. */
async function read() {
  const fix = getCurrentPositionAsync({
    accuracy: Accuracy.Balanced,
    mayShowUserSettingsDialog: false
  });
  const position = await pTimeout(fix, { milliseconds: FIX_MS })
    .catch(() => getLastKnownPositionAsync({ maxAge: RECENT_MS }))
    .catch(ignore);
  return placeOf(position?.coords);
}

export const location = { read };
