import { linksTo, updateLinks } from "../../database/assetLinks";
import { agrees } from "../../utils/fingerprint";

/**
 * Comes before any row takes an asset id: rows that hold it for another picture, from another
 * phone, let go of it and wait to be relinked. Rightful holders get the newest fingerprint.
 * Gives the ids that are still held.
 */
export async function releaseAssetIds(sql, prints) {
  const byId = new Map(prints.map((print) => [print.deviceAssetId, print]));
  const rightful = [];
  const stale = [];
  for (const link of await linksTo(sql, [...byId.keys()])) {
    const print = byId.get(link.deviceAssetId);
    if (agrees(link, print)) rightful.push({ ...link, ...print, missing: 0 });
    else stale.push({ ...link, deviceAssetId: null });
  }
  await updateLinks(sql, [...stale, ...rightful]);
  return new Set(rightful.map((link) => link.deviceAssetId));
}
