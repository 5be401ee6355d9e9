import { allExclusions } from "../../database/assetLinks";
import { allItems } from "../../database/items";
import { monthOf } from "../../utils/days";
import { FINGERPRINT_FIELDS, fingerprintOf, pictureKey } from "../../utils/fingerprint";
import { hasOwnCopy, isUntouched } from "../../utils/items";
import { groupBy, pick } from "../../utils/lists";
import { matchAssets } from "../../utils/matchAssets";
import { monthWindow } from "../importing/windows";

const POSITION = ["calendarDate", "sortTime", "shownTime", "cancelled"];

const hasFingerprint = (row) => row.assetName !== null;

// Items added by hand may share a picture. The one that it made by being taken is unique.
const isPicturesOwnItem = (item) => hasFingerprint(item) && item.source !== "library";

async function findInLibrary({ device, actions }, rows, breathe) {
  const links = new Map();
  await actions.phone.checkAccess("library");
  if (!actions.phone.canReadLibrary()) return links;

  const byMonth = groupBy(rows.filter(hasFingerprint), ({ assetTime, takenAt, removedAt }) =>
    monthOf(assetTime === null ? (takenAt ?? removedAt) : new Date(assetTime * 1000).toISOString())
  );
  for (const [month, group] of byMonth) {
    const assets = await device.library.list(monthWindow(month));
    for (const [row, print] of matchAssets(group, assets.map(fingerprintOf))) links.set(row, print);
    await breathe();
  }
  return links;
}

/** Pairs the file's items with this calendar's, and gives the local ones that are left over. */
function pairUp(theirItems, myItems) {
  const unpaired = new Map(myItems.map((item) => [item.id, item]));
  const pairs = new Map();
  function pair(theirs, mine) {
    if (!mine) return;
    pairs.set(theirs, mine);
    unpaired.delete(mine.id);
  }

  for (const theirs of theirItems) pair(theirs, unpaired.get(theirs.id));
  const byPicture = groupBy([...unpaired.values()].filter(isPicturesOwnItem), pictureKey);
  for (const theirs of theirItems) {
    if (pairs.has(theirs) || !isPicturesOwnItem(theirs)) continue;
    pair(theirs, byPicture.get(pictureKey(theirs))?.shift());
  }
  return { pairs, unpaired: [...unpaired.values()] };
}

function addition(theirs, link, replaced) {
  const usesCopy = !link && theirs.localUri !== "";
  return {
    fields: {
      ...theirs,
      deviceAssetId: null,
      ...link,
      localUri: link?.deviceAssetId ?? "",
      missing: Number(!link && !usesCopy),
      lat: theirs.lat ?? replaced?.lat ?? null,
      lng: theirs.lng ?? replaced?.lng ?? null
    },
    files: {
      ...(usesCopy && { localUri: theirs.localUri }),
      ...(theirs.audioUri && { audioUri: theirs.audioUri })
    }
  };
}

/** What the file has for an item that holds work here too. Contested updates would replace some. */
async function updatesFor({ device: { files } }, archive, { theirs, mine, link }) {
  const sizeHere = (path) => path && files.sizeOf(files.uriOf(path));
  const updates = [];
  const offer = (update) => updates.push({ id: mine.id, fields: {}, files: {}, ...update });

  if (theirs.caption.trim() && theirs.caption !== mine.caption) {
    offer({ fields: pick(theirs, ["caption"]), isContested: mine.caption.trim() !== "" });
  }
  if (theirs.audioUri && mine.kind === "photo") {
    const size = await sizeHere(mine.audioUri);
    const isSame =
      size === archive.sizeOf(theirs.audioUri) && mine.audioDurationSec === theirs.audioDurationSec;
    if (!isSame) {
      offer({
        fields: pick(theirs, ["audioDurationSec"]),
        files: pick(theirs, ["audioUri"]),
        isContested: Boolean(size)
      });
    }
  }
  if (theirs.edited && theirs.updatedAt > mine.updatedAt) {
    offer({ fields: pick(theirs, [...POSITION, "updatedAt"]) });
  }
  if (theirs.localUri && !link && !(hasOwnCopy(mine) && (await sizeHere(mine.localUri)))) {
    offer({ fields: { missing: 0 }, files: pick(theirs, ["localUri"]) });
  }
  return updates;
}

/**
 * Works out a merge without changing anything. In its additions and updates, `files` maps a field
 * to the entry that must be extracted for it.
 */
export async function planRestore(app, archive, breathe) {
  const { sql } = app.database;
  const links = await findInLibrary(app, [...archive.items, ...archive.exclusions], breathe);
  const { pairs, unpaired } = pairUp(archive.items, await allItems(sql));
  const removedHere = new Set((await allExclusions(sql)).map(pictureKey));
  const removedThere = new Set(archive.exclusions.map(pictureKey));

  const plan = {
    links: [...new Set(links.values())],
    additions: [],
    updates: [],
    removals: unpaired
      .filter((mine) => isUntouched(mine) && removedThere.has(pictureKey(mine)))
      .map((mine) => mine.id),
    exclusions: archive.exclusions
      .filter((row) => !removedHere.has(pictureKey(row)))
      .map((row) => ({ ...row, deviceAssetId: null, ...links.get(row) }))
  };

  for (const theirs of archive.items) {
    const mine = pairs.get(theirs);
    const link = links.get(theirs);
    if (!mine) {
      const staysRemoved = isUntouched(theirs) && removedHere.has(pictureKey(theirs));
      if (!staysRemoved) plan.additions.push(addition(theirs, link));
    } else if (!isUntouched(mine) || hasOwnCopy(mine)) {
      plan.updates.push(...(await updatesFor(app, archive, { theirs, mine, link })));
    } else if (!isUntouched(theirs) || POSITION.some((field) => mine[field] !== theirs[field])) {
      const myLink = mine.deviceAssetId && !mine.missing ? pick(mine, FINGERPRINT_FIELDS) : null;
      plan.removals.push(mine.id);
      plan.additions.push(addition(theirs, myLink ?? link, mine));
    }
  }
  return plan;
}
