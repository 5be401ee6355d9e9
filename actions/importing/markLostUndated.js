import { undatedItemLinks, updateLinks } from "../../database/assetLinks";

/** An undated asset belongs to no one window, so only a whole sweep shows that it is gone. */
export async function markLostUndated({ database, actions }, listedIds) {
  const lost = [];
  for (const link of await undatedItemLinks(database.sql)) {
    if (listedIds.has(link.deviceAssetId)) continue;
    const { problem } = await actions.originals.locate({ ...link, localUri: "" });
    if (problem === "missing") lost.push({ ...link, missing: 1 });
  }
  if (lost.length > 0) await actions.calendar.change((sql) => updateLinks(sql, lost));
}
