// The phone beneath the doubles. Its pictures are JSON, so a test can tell which one is shown.
import { EventEmitter } from "node:events";
import { setImmediate } from "node:timers/promises";
import { Platform } from "react-native";

export const isIos = Platform.OS === "ios";
export const CACHE = "file:///Caches/";

export const os = {};

export function resetOs() {
  os.database?.close();
  Object.assign(os, {
    events: new EventEmitter().setMaxListeners(0),
    access: { library: "granted", camera: "granted", microphone: "granted", location: "granted" },
    assets: new Map(),
    sharedIds: [],
    nextRow: 1,
    documents: "file:///A/Documents/",
    disk: new Map(),
    folders: new Set([CACHE]),
    freeBytes: 24e9,
    database: null,
    keychain: new Map(),
    isKeychainBroken: false,
    isOnline: true,
    languageTags: ["en-GB"],
    timeZone: "Europe/Stockholm",
    position: { latitude: 59.85, longitude: 17.63 },
    isIndoors: false,
    audioMode: {},
    voices: [
      { id: "en-1", name: "Alice", tag: "en-GB" },
      { id: "sv-1", name: "Astrid", tag: "sv-SE" },
      { id: "sv-2", name: "Oskar", tag: "sv-SE" },
      { id: "fi-1", name: "Aino", tag: "fi-FI" }
    ],
    isVoiceStuck: false,
    heard: [],
    sounding: new Set(),
    announced: [],
    awakeFor: new Set(),
    unreleased: new Set(),
    nextTake: "good",
    nextPick: null,
    pendingPick: null,
    nextDocument: null,
    sharedFiles: [],
    presented: "face",
    mapboxToken: "pk.test",
    mapbox: { token: null, hasTelemetry: true }
  });
}

/** Makes `work` as asynchronous as a call into native code. */
export const native =
  (work) =>
  async (...args) => {
    await setImmediate();
    return work(...args);
  };

export function listen(emitter, event, listener) {
  emitter.on(event, listener);
  return { remove: () => emitter.off(event, listener) };
}

/** Like Expo's shared objects: it sends events, and holds memory until it is released. */
export class SharedObject extends EventEmitter {
  constructor(fields) {
    super();
    Object.assign(this, fields);
    os.unreleased.add(this);
  }

  addListener(event, listener) {
    return listen(this, event, listener);
  }

  release() {
    os.unreleased.delete(this);
  }
}

export function permissionCalls(name) {
  function answer() {
    const access = os.access[name];
    const granted = access === "granted" || access === "limited";
    const status = granted ? "granted" : { unasked: "undetermined", refused: "denied" }[access];
    const accessPrivileges = { granted: "all", limited: "limited" }[access] ?? "none";
    return { granted, status, ...(name === "library" && { accessPrivileges }) };
  }
  return {
    get: native(answer),
    request: native(() => {
      if (os.access[name] === "unasked") os.access[name] = "granted";
      return answer();
    })
  };
}

export const isPermitted = ({ id }) =>
  os.access.library === "granted" || (os.access.library === "limited" && os.sharedIds.includes(id));

export function addAsset({ kind = "photo", creationTime = null, ...given }) {
  const row = os.nextRow++;
  const table = kind === "video" ? "video" : "images";
  const id = isIos ? `ph://${row}-C0FFEE/L0/001` : `content://media/external/${table}/media/${row}`;
  os.assets.set(id, {
    filename: `IMG_${row}.${kind === "video" ? "mp4" : "jpg"}`,
    width: 4032,
    height: 3024,
    durationSec: kind === "video" ? 3 : null,
    modificationTime: creationTime ?? Date.now(),
    ...given,
    id,
    row,
    kind,
    creationTime
  });
  return id;
}

export function writeFile(uri, bytes) {
  if (os.freeBytes !== null && bytes.length > os.freeBytes) throw new Error("No space left");
  os.disk.set(uri, bytes);
}

let temporaryFiles = 0;
export function temporaryFile(extension, content) {
  const uri = `${CACHE}${++temporaryFiles}.${extension}`;
  writeFile(uri, ArrayBuffer.isView(content) ? content : Buffer.from(JSON.stringify(content)));
  return uri;
}

/** What a file or an asset holds. Throws when a phone couldn't read it. */
export function contentOf(uri) {
  if (uri.startsWith("file:")) return JSON.parse(Buffer.from(os.disk.get(uri)));
  const asset = os.assets.get(uri);
  if (!asset || !isPermitted(asset)) throw new Error("Asset not found");
  if (asset.isBroken || (asset.inCloud && !os.isOnline)) throw new Error("Can't be read");
  return asset;
}
