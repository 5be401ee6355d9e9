import pTimeout from "p-timeout";
import { itemsAwaitingPlace, storePlaces } from "../../database/items";

const BATCH = 100;
const LOOK_UP_MS = 20_000;

/**
 * One pass over the items whose place is still unread. A look-up that fails uses one of the
 * item's three tries, and rising order keeps this pass from meeting that item again.
 */
export async function readPlaces({ device, database, actions }, onFound) {
  async function lookUp({ id, kind, deviceAssetId }, triesLeft) {
    try {
      const place = device.library.placeOf(deviceAssetId, kind);
      return { id, ...(await pTimeout(place, { milliseconds: LOOK_UP_MS })), placeTriesLeft: 0 };
    } catch {
      return { id, placeTriesLeft: triesLeft - 1 };
    }
  }

  for (const triesLeft of [1, 2, 3]) {
    while (actions.phone.canReadLibrary()) {
      const items = await itemsAwaitingPlace(database.sql, triesLeft, BATCH);
      if (items.length === 0) break;
      const rows = await Promise.all(items.map((item) => lookUp(item, triesLeft)));
      await database.write((sql) => storePlaces(sql, rows));
      if (rows.some((row) => "lat" in row)) onFound();
    }
  }
}
