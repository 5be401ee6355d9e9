import { addAssets, allAssets, deleteAssets } from "./photoRoll";
import { session, state } from "./state";
import { tryStandIns } from "./tryStandIns";

const SHARED_BY_DEFAULT = 3;

async function setAccess(name, value, assetIds) {
  if (name === "library" && value === "limited") {
    const newest = (await allAssets()).slice(-SHARED_BY_DEFAULT);
    state.setState({ sharedAssetIds: assetIds ?? newest.map((asset) => asset.id) });
  }
  state.setState(({ access }) => ({ access: { ...access, [name]: value } }));
}

const background = () => session.setState({ isInForeground: false });

async function foreground() {
  background();
  // Not a timer, which a test's clock may have stopped.
  await scheduler.yield();
  session.setState({ isInForeground: true });
}

/** `window.phone`. docs/development.md lists them. */
export const controls = (device) => ({
  addAssets,
  listAssets: allAssets,
  deleteAssets,
  background,
  foreground,
  setAccess,
  setFreeBytes: (freeBytes) => state.setState({ freeBytes }),
  setOnline: (isOnline) => state.setState({ isOnline }),
  configure: (changes) => state.setState(changes),
  heard: () => state.getState().heard,
  sounding: () => session.getState().sounding,
  announced: () => session.getState().announced,
  sharedFiles: () => session.getState().sharedFiles,
  setNextDocument: (nextDocument) => session.setState({ nextDocument }),
  setNextPick: (ids, { withIds = true } = {}) => session.setState({ nextPick: { ids, withIds } }),
  putFile: (path, url) => device.files.copyIn(url, path),
  tryStandIns: (run) => tryStandIns(device, run),
  query: async (sql, params = []) => (await device.sqlite.open()).getAllAsync(sql, params)
});
