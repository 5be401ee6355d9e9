import { DEFAULT_SETTINGS } from "../constants/settings";
import { openDatabase } from "../database/openDatabase";
import * as queries from "../database/queries";
import { readSettings } from "../database/settings";
import { createStores } from "../stores/createStores";
import { wallClockIn } from "../utils/wallClock";
import { createActions } from "./createActions";

/** Opens the calendar and gives all that the screens reach through the provider. */
export async function launch(device) {
  const database = await openDatabase(device.sqlite);
  const today = wallClockIn(device.locale.timeZone())(Date.now()).day;
  const stores = createStores({
    today,
    settings: {
      ...DEFAULT_SETTINGS,
      language: device.locale.language(),
      startDate: today,
      ...(await readSettings(database.sql))
    }
  });
  const actions = createActions({ device, database, stores });

  // Both must be known before the first screen is drawn.
  await Promise.all([actions.lock.lockIfLongAway(), actions.phone.checkAccess("library")]);

  const read = (name, args) => queries[name](database.sql, ...args);
  return { device, stores, actions, read };
}
