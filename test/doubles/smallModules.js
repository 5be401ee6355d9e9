// The modules that need only a call or two each.
import { createHash, randomUUID } from "node:crypto";
import { native, os, permissionCalls, temporaryFile } from "./os";

export const constants = {
  ExecutionEnvironment: { Bare: "bare", Standalone: "standalone", StoreClient: "storeClient" },
  executionEnvironment: "bare",
  get expoConfig() {
    return { scheme: "dagsaga", extra: { mapboxToken: os.mapboxToken } };
  }
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digestStringAsync: native((algorithm, text) => createHash(algorithm).update(text).digest("hex")),
  randomUUID
};

export const localization = {
  getLocales: () => os.languageTags.map((languageTag) => ({ languageTag })),
  getCalendars: () => [{ timeZone: os.timeZone }]
};

export const location = {
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: permissionCalls("location").get,
  requestForegroundPermissionsAsync: permissionCalls("location").request,
  getCurrentPositionAsync: native(() =>
    os.isIndoors ? new Promise(() => {}) : { coords: os.position }
  ),
  getLastKnownPositionAsync: native(() => ({ coords: os.position }))
};

const withKey = (work) =>
  native((key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key");
    if (os.isKeychainBroken) throw new Error("Could not decrypt");
    return work(key, value);
  });

export const secureStore = {
  getItemAsync: withKey((key) => os.keychain.get(key) ?? null),
  setItemAsync: withKey((key, value) => os.keychain.set(key, value)),
  deleteItemAsync: withKey((key) => os.keychain.delete(key))
};

export const localAuthentication = {
  hasHardwareAsync: native(() => true),
  isEnrolledAsync: native(() => true),
  authenticateAsync: native(({ disableDeviceFallback }) => ({
    success: os.presented === "face" || (os.presented === "passcode" && !disableDeviceFallback)
  }))
};

export const haptics = { ImpactFeedbackStyle: { Light: "light" }, impactAsync: native(() => {}) };

export const keepAwake = {
  useKeepAwake() {},
  activateKeepAwakeAsync: native((tag) => os.awakeFor.add(tag)),
  deactivateKeepAwake: native((tag) => os.awakeFor.delete(tag))
};

export const sharing = {
  shareAsync: native((uri) => {
    os.sharedFiles.push({ name: uri.split("/").at(-1), url: os.disk.get(uri) });
  })
};

export const documentPicker = {
  getDocumentAsync: native(() =>
    os.nextDocument
      ? { canceled: false, assets: [{ uri: temporaryFile("bin", os.nextDocument) }] }
      : { canceled: true, assets: null }
  )
};
