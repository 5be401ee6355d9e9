import { deleteDatabaseAsync } from "expo-sqlite";
import { sqlite } from "../../device/sqlite";
import { STARTS } from "../demo/starts";
import { eraseFiles, loadFiles } from "./files";
import { eraseAssets } from "./photoRoll";
import { FACTORY_STATE, state } from "./state";

// SQLite's files can be open in one tab only. A second one waits here for the first to close.
const becomeOnlyTab = () =>
  new Promise((resolve) => {
    navigator.locks.request("dagsaga", () => new Promise(() => resolve()));
  });

function takeStartFromAddress() {
  const address = new URL(location.href);
  const start = address.searchParams.get("start");
  address.searchParams.delete("start");
  history.replaceState(null, "", address);
  if (Object.hasOwn(STARTS, start)) return start;
  return state.getState().isStarted ? null : "demo";
}

async function reinstall(start) {
  // As on an iPhone, the keychain stays. Asset numbers go on, so a new library has other ids.
  const { secret, nextAssetNumber } = state.getState();
  state.setState({ ...FACTORY_STATE, secret, nextAssetNumber });
  const old = await sqlite.open();
  await old.closeAsync();
  await Promise.all([
    deleteDatabaseAsync(old.databasePath.split("/").at(-1)),
    eraseFiles(),
    eraseAssets()
  ]);
  const sql = await sqlite.open();
  await STARTS[start](sql);
  state.setState({ isStarted: true });
  return sql;
}

/** Resolves to the database connection, once the phone is in the state that the address asks for. */
export async function powerOn() {
  const start = takeStartFromAddress();
  await becomeOnlyTab();
  if (start) return reinstall(start);
  const [sql] = await Promise.all([sqlite.open(), loadFiles()]);
  return sql;
}
