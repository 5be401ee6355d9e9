// How items and exclusions are tied to the library's assets.
import { FINGERPRINT_FIELDS } from "../utils/fingerprint";
import { IN_LIST, packRows, readJson, unpackRows } from "./bulk";

const LINK_JSON = FINGERPRINT_FIELDS.map((field) => `'${field}', ${field}`).join(", ");
const EXCLUSION_FIELDS = [...FINGERPRINT_FIELDS, "removedAt"];

/** Fingerprints, each with the `itemId` or the `exclusionId` of its row. */
const linksWhere = (sql, condition, params) =>
  readJson(
    sql,
    `SELECT json_group_array(
       json_object('itemId', id, 'exclusionId', exclusionId, 'missing', missing, ${LINK_JSON}))
     FROM (SELECT id, NULL AS exclusionId, missing, ${FINGERPRINT_FIELDS}
           FROM media_items WHERE ${condition}
           UNION ALL SELECT NULL, rowid, 0, ${FINGERPRINT_FIELDS} FROM exclusions WHERE ${condition})`,
    [...params, ...params]
  );

export const linksBetween = (sql, { from, to }) =>
  linksWhere(sql, "assetTime >= ? AND assetTime < ?", [from / 1000, to / 1000]);

export const undatedLinksNamed = (sql, names) =>
  linksWhere(sql, `assetTime IS NULL AND assetName ${IN_LIST}`, [JSON.stringify(names)]);

export const undatedItemLinks = async (sql) =>
  (await linksWhere(sql, "assetTime IS NULL AND assetName IS NOT NULL", [])).filter(
    (link) => link.itemId && !link.missing
  );

export const linksTo = (sql, assetIds) =>
  linksWhere(sql, `deviceAssetId ${IN_LIST}`, [JSON.stringify(assetIds)]);

/** The UTC months of the items' assets, newest first. It hops through the index a month at a time. */
export const linkedMonths = (sql) =>
  readJson(
    sql,
    `WITH RECURSIVE newest(time) AS (
       SELECT max(assetTime) FROM media_items
       UNION ALL
       SELECT (SELECT max(assetTime) FROM media_items
               WHERE assetTime < unixepoch(time, 'unixepoch', 'start of month'))
       FROM newest WHERE time IS NOT NULL)
     SELECT json_group_array(strftime('%Y-%m', time, 'unixepoch')) FROM newest WHERE time IS NOT NULL`
  );

export async function updateLinks(sql, links) {
  if (links.length === 0) return;
  const columns = ["itemId", "exclusionId", "missing", ...FINGERPRINT_FIELDS];
  const rows = [packRows(links, columns)];
  const fingerprint = FINGERPRINT_FIELDS.map((field) => `${field} = link.${field}`);
  await sql.runAsync(
    `UPDATE media_items SET ${fingerprint},
       missing = link.missing AND localUri NOT GLOB 'media/*',
       localUri = iif(localUri GLOB 'media/*', localUri, ifnull(link.deviceAssetId, '')),
       thumbUri = iif(media_items.assetShape <> link.assetShape, NULL, thumbUri)
     FROM (${unpackRows(columns)}) AS link WHERE media_items.id = link.itemId`,
    rows
  );
  await sql.runAsync(
    `UPDATE OR REPLACE exclusions SET ${fingerprint}
     FROM (${unpackRows(columns)}) AS link WHERE exclusions.rowid = link.exclusionId`,
    rows
  );
}

export const allExclusions = (sql) => sql.getAllAsync("SELECT * FROM exclusions");

export const insertExclusions = (sql, exclusions) =>
  sql.runAsync(`REPLACE INTO exclusions (${EXCLUSION_FIELDS}) ${unpackRows(EXCLUSION_FIELDS)}`, [
    packRows(exclusions, EXCLUSION_FIELDS)
  ]);
