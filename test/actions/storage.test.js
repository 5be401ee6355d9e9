import { contentOf, os } from "../doubles/os";
import { phone } from "../doubles/phone";
import {
  app,
  arrive,
  install,
  notice,
  ownFiles,
  photos,
  record,
  relaunch,
  rows,
  start,
  takePhoto,
  thumbnailOf,
  wordsIn
} from "../support/runningApp";

const MB = 1024 * 1024;

beforeEach(async () => {
  await phone.addAssets(photos(1));
  await install();
  await thumbnailOf(rows()[0]);
  await record(rows()[0], "First take");
});

test("thumbnails and recordings outlive an update that moves the app's folder", async () => {
  const before = ownFiles();
  phone.update();
  await relaunch();
  expect(contentOf((await thumbnailOf(rows()[0])).uri).filename).toBe("IMG_1.jpg");
  await app.sound.tell("test", rows()[0]);
  expect([phone.heard(), ownFiles()]).toEqual([[{ kind: "recording" }], before]);
});

test("a thumbnail that a transfer left behind is made again", async () => {
  os.disk.delete(os.documents + rows()[0].thumbUri);
  expect(contentOf((await thumbnailOf(rows()[0])).uri)).toMatchObject({ width: 300 });
});

test("a new take replaces the old file, and removal leaves no file behind", async () => {
  await record(rows()[0], "Second take");
  expect([wordsIn(rows()[0]), ownFiles().length]).toEqual(["Second take", 2]);
  await app.editing.remove([rows()[0].id]);
  expect(ownFiles()).toEqual([]);
});

test("the camera works with 201 MB free, or when the phone doesn't say, but not with 199 MB", async () => {
  const outcomes = [];
  for (const freeBytes of [201 * MB, null, 199 * MB]) {
    phone.setFreeBytes(freeBytes);
    outcomes.push(await takePhoto(`${freeBytes}.jpg`));
  }
  expect([outcomes, notice(), rows().length]).toEqual([[true, true, false], "errors.lowSpace", 3]);
});

test.each([
  ["a new take", () => record(rows()[0], "Second take")],
  ["an import", () => arrive(photos(2, "2026-12-01"))],
  ["a removal", () => app.editing.remove([rows()[0].id])],
  ["a setting", () => app.settings.change({ language: "da" })]
])("on a full disk, %s fails with a message and changes nothing", async (_what, attempt) => {
  const before = [rows(), app.stores.settings.getState()];
  phone.setFreeBytes(0);
  await attempt();
  expect(notice()).toBe("errors.diskFull");
  expect([rows(), app.stores.settings.getState()]).toEqual(before);
  expect(wordsIn(rows()[0])).toBe("First take");
});

test("a caption typed on a full disk is saved once there is room", async () => {
  phone.setFreeBytes(0);
  await app.captions.type(rows()[0].id, "'); DROP TABLE media_items; --");
  expect(notice()).toBe("errors.diskFull");
  phone.setFreeBytes(500 * MB);
  phone.foreground();
  await app.importing.scan();
  expect(rows()[0].caption).toBe("'); DROP TABLE media_items; --");
});

test("a database from a newer release is refused, and left as it is", async () => {
  os.database.exec("PRAGMA user_version = 99");
  await expect(start()).rejects.toThrow("newerDatabase");
  expect(wordsIn(rows()[0])).toBe("First take");
});
