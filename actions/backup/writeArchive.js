import pTimeout from "p-timeout";
import { ignore } from "../../utils/async";
import { extensionOf, hasOwnCopy, hasWords } from "../../utils/items";
import { chunksOf, pick } from "../../utils/lists";
import { Refusal } from "../../utils/Refusal";
import {
  FIELDS,
  FORMAT,
  MANIFEST,
  MAX_PAGES,
  PAGE_ROWS,
  pageName,
  SCREEN_COPY_PX,
  VERSION
} from "./format";
import { createZipWriter } from "./zipWriter";

const SHRINK_MS = 60_000;
const PRIVATE_FIELDS = ["lat", "lng", "deviceAssetId"];

const needsCopyInBackup = (item) =>
  hasOwnCopy(item) || (item.kind === "photo" && (hasWords(item) || item.source !== "auto"));

/** The file that stands for an item's picture, or nothing if it can't be read. */
async function pictureFor({ device, actions }, item, isSentDay) {
  const original = await actions.originals.locate(item);
  if (original.problem) return null;
  // Encoding a photo anew is also what strips its location tags.
  if (item.kind === "photo" && (original.asset || isSentDay)) {
    const shrinking = device.shrinkImage(original.uri, SCREEN_COPY_PX);
    return { ...(await pTimeout(shrinking, { milliseconds: SHRINK_MS })), isTemporary: true };
  }
  if (original.asset)
    return { ...(await device.library.copyOut(original.asset)), isTemporary: true };
  return { uri: original.uri, extension: extensionOf(item.localUri) };
}

/** Writes `{ kind, day, items, exclusions, settings }`, and counts the pictures it couldn't read. */
export async function writeArchive(app, output, { items, exclusions, ...about }, breathe) {
  const { files } = app.device;
  const isSentDay = about.kind === "day";
  const fields = FIELDS.item.filter((field) => !isSentDay || !PRIVATE_FIELDS.includes(field));
  const zip = createZipWriter(output, breathe);
  let unread = 0;

  const ownFile = (path) => path && { uri: files.uriOf(path), extension: extensionOf(path) };

  async function addFile(stem, file) {
    if (!file || !(await files.sizeOf(file.uri))) return null;
    const name = `${stem}.${file.extension}`;
    const input = await files.openReader(file.uri);
    try {
      await zip.addFile(name, input);
    } finally {
      await input.close();
      if (file.isTemporary) await files.discard(file.uri);
    }
    return name;
  }

  async function addPicture(item) {
    const stem = `media/${item.id}`;
    const name = await addFile(stem, await pictureFor(app, item, isSentDay).catch(ignore));
    if (name) return name;
    unread++;
    // A small picture tells more than none.
    return item.kind === "photo" && addFile(stem, ownFile(item.thumbUri));
  }

  async function addPages(table, rows) {
    const pages = chunksOf(rows, PAGE_ROWS);
    if (pages.length > MAX_PAGES) throw new Refusal("backupTooLarge");
    for (const [index, page] of pages.entries()) await zip.addJson(pageName(table, index), page);
    return pages.length;
  }

  const rows = items.map((item) => ({ ...pick(item, fields), localUri: "" }));
  const withFiles = [...items.entries()].filter(([, item]) => isSentDay || needsCopyInBackup(item));
  for (const [done, [index, item]] of withFiles.entries()) {
    await breathe(done / withFiles.length);
    rows[index].localUri = (await addPicture(item)) || "";
    rows[index].audioUri = await addFile(`audio/${item.id}`, ownFile(item.audioUri));
    // Someone chose it, so the receiver keeps it like any other work.
    if (isSentDay) rows[index].edited = 1;
  }

  const named = exclusions.filter((row) => row.assetName !== null);
  const pages = {
    items: await addPages("items", rows),
    exclusions: await addPages(
      "exclusions",
      named.map((row) => pick(row, FIELDS.exclusion))
    )
  };
  await zip.addJson(MANIFEST, { format: FORMAT, version: VERSION, ...about, pages });
  await zip.finish();
  return { unread };
}
