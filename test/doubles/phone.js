// What a test does to the phone. It has the shape of the dev phone's `window.phone`.
import { addAsset, native, os } from "./os";

const realNow = Date.now;

const background = () => os.events.emit("appState", "background");

export const phone = {
  addAssets: native((list) => {
    const ids = list.map(addAsset);
    os.events.emit("library");
    return ids;
  }),
  deleteAssets: native((ids) => {
    for (const id of ids) os.assets.delete(id);
    os.events.emit("library");
  }),
  listAssets: () => [...os.assets.values()],

  /** As on a new phone: the same pictures, and each old id now names another of them. */
  renumberAssets() {
    const assets = [...os.assets.values()];
    os.assets.clear();
    os.nextRow = 1;
    [...assets.slice(1), ...assets.slice(0, 1)].forEach(addAsset);
  },

  background,
  foreground() {
    os.events.emit("appState", "inactive");
    background();
    os.events.emit("appState", "active");
  },

  setAccess(name, value, sharedIds = []) {
    os.access[name] = value;
    os.sharedIds = sharedIds;
  },
  setFreeBytes: (freeBytes) => Object.assign(os, { freeBytes }),
  setOnline(isOnline) {
    os.isOnline = isOnline;
    os.events.emit("network");
  },
  configure: (changes) => Object.assign(os, changes),

  setClock(time) {
    const offset = Date.parse(time) - realNow();
    Date.now = () => realNow() + offset;
  },

  /** An iOS update moves the app's folder, and any update may empty the cache. */
  update() {
    const kept = [...os.disk].filter(([uri]) => uri.startsWith(os.documents));
    os.disk = new Map(kept.map(([uri, bytes]) => [uri.replace("/A/", "/B/"), bytes]));
    os.documents = os.documents.replace("/A/", "/B/");
  },

  /** The keychain and the library stay. */
  uninstall() {
    os.database?.close();
    Object.assign(os, { database: null, disk: new Map() });
  },

  heard: () => os.heard,
  sounding: () => os.sounding.size,
  announced: () => os.announced,
  sharedFiles: () => os.sharedFiles,
  setNextDocument: (nextDocument) => Object.assign(os, { nextDocument }),
  setNextPick: (ids, { withIds = true } = {}) => Object.assign(os, { nextPick: { ids, withIds } }),
  query: (sql, params) => os.database.all(sql, params)
};
