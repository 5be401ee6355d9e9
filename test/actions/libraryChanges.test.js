import * as fc from "fast-check";
import { os } from "../doubles/os";
import { phone } from "../doubles/phone";
import {
  app,
  arrive,
  at,
  install,
  killAfter,
  notice,
  photos,
  pictureOf,
  record,
  relaunch,
  rows,
  start,
  takePhoto,
  thumbnailOf,
  wordsIn
} from "../support/runningApp";
import { sized } from "../support/sized.mjs";

const COUNT = sized(1200, 10_000);

const overTwoMonths = (count) =>
  Array.from({ length: count }, (_, index) => ({
    creationTime: at("12:00") - Math.floor((index / count) * 60 * 86_400) * 1000
  }));

const assetIdsInCalendar = () =>
  rows()
    .filter((row) => !row.missing)
    .map((row) => row.deviceAssetId)
    .sort();
const assetIdsInLibrary = () => [...os.assets.keys()].sort();

test("on a phone with other ids, nothing doubles, captions stay and removed pictures stay out", async () => {
  await phone.addAssets(photos(22));
  await install();
  await app.editing.remove(
    rows()
      .slice(20)
      .map((row) => row.id)
  );
  for (const row of rows().slice(0, 5)) await app.captions.type(row.id, row.assetName);
  const before = rows().map(({ id, assetName, caption }) => ({ id, assetName, caption }));

  phone.renumberAssets();
  await relaunch();
  expect(rows()).toMatchObject(before);
  expect(await Promise.all(rows().map(pictureOf))).toEqual(before.map((row) => row.assetName));
});

test("an id that now names another picture is never shown", async () => {
  await phone.addAssets(photos(2));
  await install();
  phone.renumberAssets();
  expect(await pictureOf(rows()[0])).toBe("missing");
});

test("a deleted picture, dated or not, is marked missing until it is back", async () => {
  await install();
  const ids = await arrive([...photos(1), { creationTime: null }, { creationTime: null }]);
  const deleted = phone.listAssets().slice(0, 2);
  await phone.deleteAssets(ids.slice(0, 2));
  await relaunch();
  expect(rows().map((row) => row.missing)).toEqual([1, 1, 0]);
  await arrive(deleted);
  expect(rows().map((row) => row.missing)).toEqual([0, 0, 0]);
});

test("widening limited access brings in the rest", async () => {
  const ids = await phone.addAssets(photos(10, "2026-12-31"));
  phone.setAccess("library", "limited", ids.slice(0, 3));
  await install();
  expect(rows()).toHaveLength(3);
  phone.setAccess("library", "granted");
  await relaunch();
  expect(assetIdsInCalendar()).toEqual(assetIdsInLibrary());
});

test("a place that can't be read costs only its own pin, and is given up after three tries", async () => {
  await phone.addAssets(
    photos(5).map((photo, index) => ({
      ...photo,
      lat: 59,
      lng: 17,
      hasUnreadablePlace: index < 2,
      isRedacted: index === 2
    }))
  );
  await install();
  for (let launch = 0; launch < 3; launch++) await relaunch();
  expect(rows().map((row) => row.lat)).toEqual([null, null, 59, 59, 59]);
  expect(rows().map((row) => row.placeTriesLeft)).toEqual([0, 0, 0, 0, 0]);
});

test("screenshots and auto-import can each be switched off, and catch up when switched on", async () => {
  await install({ includeScreenshots: false, autoImport: false });
  await arrive(
    ["Screenshot_1.png", "a.jpg"].map((filename) => ({ filename, creationTime: at("09:00") }))
  );
  const counts = [rows().length];
  for (const change of [{ autoImport: true }, { includeScreenshots: true }]) {
    await app.settings.change(change);
    await app.importing.scan();
    counts.push(rows().length);
  }
  expect(counts).toEqual([0, 1, 2]);
});

test("an import that is killed again and again ends like a clean one, and only then counts as done", async () => {
  await install();
  const marker = () => phone.query("SELECT value FROM settings WHERE name = 'lastScanAt'");
  const before = marker();
  await phone.addAssets(overTwoMonths(COUNT));

  for (const calls of fc.sample(fc.integer({ min: 1, max: 28 }), { seed: 3, numRuns: 20 })) {
    await start();
    expect(await killAfter(calls, app.importing.scan)).toBe(false);
    await start();
    expect(marker()).toEqual(before);
  }
  await relaunch();
  expect(assetIdsInCalendar()).toEqual(assetIdsInLibrary());
  expect(marker()).not.toEqual(before);
});

test("overlapping scans, with assets coming and going between their pages, double nothing", async () => {
  await install();
  const ids = await phone.addAssets(overTwoMonths(COUNT));
  const doomed = ids.filter((_, index) => index % (COUNT / 20) === 0);
  os.events.on("listing", () => {
    if (doomed.length === 0) return;
    phone.deleteAssets([doomed.pop()]);
    phone.addAssets(photos(1, "2026-12-24"));
  });
  for (let turn = 0; turn < 30; turn++) {
    phone.foreground();
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  os.events.removeAllListeners("listing");
  await relaunch();
  expect(assetIdsInCalendar()).toEqual(assetIdsInLibrary());
});

test("access that comes and goes in mid-scan, deletions and new ids lose nobody's work", async () => {
  const ids = await phone.addAssets(overTwoMonths(COUNT));
  await install();
  const [kept, deleted] = [rows()[0], rows().at(-1)];
  for (const item of [kept, deleted]) {
    await app.captions.type(item.id, "Ours");
    await record(item, "Our voice");
  }

  for (const access of ["limited", "refused"]) {
    os.events.once("listing", () => phone.setAccess("library", access, ids.slice(5, 8)));
    await app.importing.scan();
    expect(rows().filter((row) => row.missing)).toEqual([]);
    expect(await pictureOf(kept)).toBe("noAccess");
  }
  expect(await takePhoto()).toBe(true);

  phone.setAccess("library", "granted");
  await phone.deleteAssets(ids.slice(0, COUNT * 0.3));
  await relaunch();
  phone.renumberAssets();
  await relaunch();

  expect(rows()).toHaveLength(COUNT + 1);
  expect(assetIdsInCalendar()).toEqual(assetIdsInLibrary());
  const ours = rows().filter((row) => row.caption === "Ours");
  expect(await Promise.all(ours.map(pictureOf))).toEqual([kept.assetName, "missing"]);
  expect(ours.map(wordsIn)).toEqual(["Our voice", "Our voice"]);
  expect(notice()).toBeUndefined();
});

test("a broken file and a look-up that never answers hold up no other thumbnail", async () => {
  await install();
  await arrive([
    { creationTime: at("07:00"), kind: "video", isBroken: true },
    ...photos(sized(20, 200))
  ]);
  phone.listAssets()[1].neverAnswers = true;
  phone.listAssets()[2].isBroken = true;
  const [brokenVideo, silent, brokenPhoto, ...good] = rows().map(thumbnailOf);

  const first = await Promise.race([silent, Promise.all([brokenPhoto, ...good])]);
  expect(first).toHaveLength(good.length + 1);
  expect(rows().filter((row) => row.thumbUri)).toHaveLength(good.length);
  expect([await brokenVideo, await silent]).toEqual(Array(2).fill({ problem: "unreadable" }));
  expect(os.unreleased.size).toBe(0);
});
