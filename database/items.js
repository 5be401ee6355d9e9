import { FINGERPRINT_FIELDS } from "../utils/fingerprint";
import { firstSortTime } from "../utils/items";
import { IN_LIST, packRows, unpackRows } from "./bulk";

const PAGE = 1000;

/** All the items must have the same fields. The rest get their defaults. */
export async function insertItems(sql, items) {
  if (items.length === 0) return 0;
  const columns = Object.keys(items[0]);
  const { changes } = await sql.runAsync(
    `INSERT INTO media_items (${columns}) ${unpackRows(columns)}`,
    [packRows(items, columns)]
  );
  return changes;
}

/** Tells whether the item was still there. */
export async function updateItem(sql, id, fields) {
  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  const { changes } = await sql.runAsync(`UPDATE media_items SET ${assignments} WHERE id = ?`, [
    ...Object.values(fields),
    id
  ]);
  return changes > 0;
}

/** A change that a person made. */
export const editItem = (sql, id, fields) =>
  updateItem(sql, id, { ...fields, edited: 1, updatedAt: new Date().toISOString() });

export async function orderItems(sql, day, ids) {
  const { earliest } = await sql.getFirstAsync(
    "SELECT min(sortTime) AS earliest FROM media_items WHERE calendarDate = ?",
    [day]
  );
  await sql.runAsync(
    `UPDATE media_items SET sortTime = ? + wanted.key, edited = 1, updatedAt = ?
     FROM json_each(?) AS wanted WHERE media_items.id = wanted.value`,
    [firstSortTime(earliest, ids.length), new Date().toISOString(), JSON.stringify(ids)]
  );
}

export const deleteItems = (sql, ids) =>
  sql.runAsync(`DELETE FROM media_items WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);

export const excludeItems = (sql, ids) =>
  sql.runAsync(
    `REPLACE INTO exclusions (${FINGERPRINT_FIELDS}, removedAt)
     SELECT DISTINCT ${FINGERPRINT_FIELDS}, ? FROM media_items
     WHERE id ${IN_LIST} AND coalesce(deviceAssetId, assetName) IS NOT NULL`,
    [new Date().toISOString(), JSON.stringify(ids)]
  );

export const itemsAwaitingLibrary = (sql) =>
  sql.getAllAsync("SELECT * FROM media_items WHERE awaitsLibrary = 1");

export const itemsAwaitingPlace = (sql, triesLeft, limit) =>
  sql.getAllAsync(
    `SELECT id, kind, deviceAssetId FROM media_items INDEXED BY items_awaiting_place
     WHERE placeTriesLeft > 0 AND lat IS NULL AND deviceAssetId IS NOT NULL AND placeTriesLeft = ?
     ORDER BY takenAt DESC LIMIT ?`,
    [triesLeft, limit]
  );

export function storePlaces(sql, rows) {
  const columns = ["id", "lat", "lng", "placeTriesLeft"];
  return sql.runAsync(
    `UPDATE media_items SET lat = found.lat, lng = found.lng, placeTriesLeft = found.placeTriesLeft
     FROM (${unpackRows(columns)}) AS found WHERE media_items.id = found.id AND media_items.lat IS NULL`,
    [packRows(rows, columns)]
  );
}

/** Read in pages, so that the screens' queries get a turn. */
export async function allItems(sql) {
  const items = [];
  let page;
  do {
    page = await sql.getAllAsync(
      `SELECT rowid, * FROM media_items WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE}`,
      [items.at(-1)?.rowid ?? 0]
    );
    items.push(...page);
  } while (page.length === PAGE);
  return items;
}
