import { linksBetween, undatedLinksNamed, updateLinks } from "../../database/assetLinks";
import { insertItems } from "../../database/items";
import { FINGERPRINT_FIELDS, fingerprintOf } from "../../utils/fingerprint";
import { newItem } from "../../utils/items";
import { chunksOf } from "../../utils/lists";
import { matchAssets } from "../../utils/matchAssets";
import { releaseAssetIds } from "./releaseAssetIds";

const BATCH = 1000;

/** An undated asset has no fixed window, so a row is a candidate only if its own asset is gone. */
async function undatedLinks({ database, actions }, prints) {
  const undated = prints.filter((print) => print.assetTime === null);
  if (undated.length === 0) return [];
  const listed = new Set(undated.map((print) => print.deviceAssetId));
  const names = undated.map((print) => print.assetName);
  const links = [];
  for (const link of await undatedLinksNamed(database.sql, names)) {
    if (listed.has(link.deviceAssetId) || !(await actions.originals.assetOf(link)))
      links.push(link);
  }
  return links;
}

/** Brings known rows up to date with the listing, and gives the ids of the assets they cover. */
async function relink(app, window, prints, hadFullAccess) {
  const { database, actions } = app;
  const dated = await linksBetween(database.sql, window);
  const matches = matchAssets([...dated, ...(await undatedLinks(app, prints))], prints);

  const changed = [];
  for (const [link, print] of matches) {
    if (link.missing || FINGERPRINT_FIELDS.some((field) => link[field] !== print[field])) {
      changed.push({ ...link, ...print, missing: 0 });
    }
  }
  let gone = dated.filter((link) => link.itemId && !link.missing && !matches.has(link));
  // An asset is known to be gone only if access was full both before and after the listing.
  if (gone.length > 0) {
    const isSure = hadFullAccess && (await actions.phone.checkAccess("library")) === "granted";
    gone = isSure ? gone.map((link) => ({ ...link, missing: 1 })) : [];
  }

  if (changed.length + gone.length > 0) {
    await actions.calendar.change(async (sql) => {
      await updateLinks(sql, gone);
      await releaseAssetIds(sql, changed);
      await updateLinks(sql, changed);
    });
  }
  return new Set(matches.values());
}

async function itemsFor({ device, stores, actions }, found) {
  const { startDate, includeScreenshots } = stores.settings.getState();
  const wallClock = actions.calendar.wallClock();
  const now = new Date().toISOString();
  // Ids that differ only at the end lie together in the index, so a batch rewrites few pages.
  const stem = device.crypto.uuid().slice(0, -3);
  const items = [];
  for (const { asset, print } of found) {
    const time = asset.creationTime ?? asset.modificationTime;
    const { day, minute } = wallClock(time);
    if (day < startDate) continue;
    if (!includeScreenshots && (await device.library.isScreenshot(asset))) continue;
    const id = stem + String(items.length).padStart(3, "0");
    const { kind, durationSec } = asset;
    const item = newItem({ id, time, day, minute, now });
    items.push(
      Object.assign(item, print, { kind, durationSec, source: "auto", localUri: asset.id })
    );
  }
  return items;
}

/** Makes the calendar agree with the library within the window, and gives its assets. */
export async function importWindow(app, window, onAdded) {
  const { device, database, stores, actions } = app;
  const access = await actions.phone.checkAccess("library");
  if (!actions.phone.canReadLibrary()) throw new Error("Library access ended during the scan");

  const assets = await device.library.list(window);
  if (assets.length === 0 && window.hasNoItems) return assets;
  const prints = assets.map(fingerprintOf);
  const known = await relink(app, window, prints, access === "granted");
  if (!stores.settings.getState().autoImport) return assets;

  const unknown = assets
    .map((asset, index) => ({ asset, print: prints[index] }))
    .filter(({ print }) => !known.has(print));

  for (const batch of chunksOf(unknown, BATCH)) {
    const items = await itemsFor(app, batch);
    if (items.length === 0) continue;
    const added = await database.write(async (sql) => {
      // Checked again here: an add or a removal may have come since the scan looked.
      const held = await releaseAssetIds(sql, items);
      return insertItems(
        sql,
        items.filter((item) => !held.has(item.deviceAssetId))
      );
    });
    onAdded(added);
  }
  return assets;
}
