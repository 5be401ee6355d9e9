import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { Linking } from "react-native";

// Audio is asked for by default, and refusing it would refuse everything.
const LIBRARY_KINDS = ["photo", "video"];

const CALLS = {
  library: {
    check: () => getPermissionsAsync(false, LIBRARY_KINDS),
    request: () => requestPermissionsAsync(false, LIBRARY_KINDS)
  },
  camera: {
    check: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync()
  },
  microphone: {
    check: () => getRecordingPermissionsAsync(),
    request: () => requestRecordingPermissionsAsync()
  },
  location: {
    check: () => getForegroundPermissionsAsync(),
    request: () => requestForegroundPermissionsAsync()
  }
};

function accessOf({ granted, status, accessPrivileges }) {
  if (granted) return accessPrivileges === "limited" ? "limited" : "granted";
  return status === "undetermined" ? "unasked" : "refused";
}

const check = async (name) => accessOf(await CALLS[name].check());

/** Access is "granted", "limited", "refused" or "unasked". */
export const permissions = {
  check,
  // Android pauses the app for every request, even one that is already granted.
  request: async (name) =>
    (await check(name)) === "granted" ? "granted" : accessOf(await CALLS[name].request()),
  openSettings: () => Linking.openSettings()
};
