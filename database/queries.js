// What the screens read, through useQuery.
import { readJson } from "./bulk";

const DAY_ORDER = "ORDER BY sortTime, takenAt, createdAt, id";
const COVER = "id, kind, thumbUri, cancelled, missing";
const NEIGHBOURS = 3;

export const item = (sql, id) => sql.getFirstAsync("SELECT * FROM media_items WHERE id = ?", [id]);

export const itemsById = (sql, ids) =>
  sql.getAllAsync(
    `SELECT media_items.* FROM json_each(?) AS wanted
     CROSS JOIN media_items ON media_items.id = wanted.value ORDER BY wanted.key`,
    [JSON.stringify(ids)]
  );

/** `{ [day]: its first item, with the day's count }` for the days that have any. */
export async function covers(sql, firstDay, lastDay) {
  const rows = await sql.getAllAsync(
    `SELECT day, count, ${COVER}
     FROM (SELECT calendarDate AS day, count(*) AS count FROM media_items
           WHERE calendarDate BETWEEN ? AND ? GROUP BY calendarDate)
     CROSS JOIN media_items
       ON id = (SELECT id FROM media_items WHERE calendarDate = day ${DAY_ORDER} LIMIT 1)`,
    [firstDay, lastDay]
  );
  return Object.fromEntries(rows.map((row) => [row.day, row]));
}

export const dayItems = (sql, day, limit = -1) =>
  sql.getAllAsync(
    `SELECT ${COVER}, calendarDate, shownTime, caption, audioUri, durationSec
     FROM media_items WHERE calendarDate = ? ${DAY_ORDER} LIMIT ?`,
    [day, limit]
  );

export const dayIds = (sql, day) =>
  readJson(
    sql,
    `SELECT json_group_array(id)
     FROM (SELECT id FROM media_items WHERE calendarDate = ? ${DAY_ORDER})`,
    [day]
  );

/** All of a day's ids, and whole items only around `id`, or around the day's start. */
export async function dayAround(sql, day, id) {
  const ids = await dayIds(sql, day);
  const index = Math.max(0, ids.indexOf(id));
  const near = await itemsById(
    sql,
    ids.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1)
  );
  return { ids, items: Object.fromEntries(near.map((row) => [row.id, row])) };
}

export async function itemAndNeighbours(sql, id) {
  const found = await item(sql, id);
  return found && dayAround(sql, found.calendarDate, id);
}

/** The next days that have items, each with its count and the item that says most about it. */
export const plans = (sql, today, limit) =>
  sql.getAllAsync(
    `SELECT ${COVER}, caption, day, count
     FROM (SELECT calendarDate AS day, count(*) AS count FROM media_items
           WHERE calendarDate > ? GROUP BY calendarDate ORDER BY calendarDate LIMIT ?)
     CROSS JOIN media_items
       ON id = (SELECT id FROM media_items WHERE calendarDate = day
                ORDER BY cancelled, caption = '', sortTime, takenAt, createdAt, id LIMIT 1)
     ORDER BY day`,
    [today, limit]
  );

/** `[id, lat, lng, day]`, the most recently taken first. */
export const locatedItems = (sql) =>
  readJson(
    sql,
    `SELECT json_group_array(json_array(id, lat, lng, calendarDate))
     FROM (SELECT id, lat, lng, calendarDate FROM media_items WHERE lat IS NOT NULL
           ORDER BY takenAt DESC)`
  );
