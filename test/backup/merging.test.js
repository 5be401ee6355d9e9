import { strFromU8, unzipSync } from "fflate";
import { phone } from "../doubles/phone";
import {
  app,
  install,
  killAfter,
  ownFiles,
  photos,
  record,
  relaunch,
  rows,
  TODAY
} from "../support/runningApp";
import {
  backUp,
  calendar,
  lastShared,
  moveToNewPhone,
  restore,
  tampered
} from "../support/transfers";

const textOf = (file) =>
  Object.values(unzipSync(file))
    .map((bytes) => strFromU8(bytes))
    .join();
let file;

beforeEach(async () => {
  await phone.addAssets(photos(3).map((photo) => ({ ...photo, lat: 59.8472, lng: 17.6194 })));
  await install();
  await app.captions.type(rows()[0].id, "From the file");
  await record(rows()[0], "The file's voice");
  await app.editing.remove([rows()[2].id]);
  file = await backUp();
});

test.each([
  [false, "Mine", "My voice"],
  [true, "From the file", "The file's voice"]
])(
  "work on this device is asked about, and with replace %s it ends as %s",
  async (replaceMine, caption, words) => {
    await app.captions.type(rows()[0].id, "Mine");
    await record(rows()[0], "My voice");
    const outcome = await restore(file, () => app.transfer.accept({ replaceMine }));
    expect(outcome.summary).toMatchObject({
      pictures: 2,
      captions: 1,
      recordings: 1,
      contested: 2
    });
    expect((await calendar())[0]).toMatchObject({ caption, words });
  }
);

test("a picture that was removed there goes here too, unless someone has worked on it", async () => {
  for (const [caption, count] of [
    ["", 2],
    ["Keep me", 3]
  ]) {
    await moveToNewPhone();
    await install();
    if (caption) await app.captions.type(rows()[2].id, caption);
    await restore(file);
    expect(rows()).toHaveLength(count);
  }
});

test("pictures that reach the library after the restore are linked, not doubled", async () => {
  const [assets, before] = [phone.listAssets(), await calendar()];
  await moveToNewPhone({ withPictures: false });
  await restore(file);
  expect((await calendar()).map((item) => item.picture)).toEqual(["IMG_1.jpg", "missing"]);
  await phone.addAssets(assets);
  await relaunch();
  expect(await calendar()).toEqual(before);
});

test("no lock setting goes into a file, or comes out of one", async () => {
  await app.lock.setCode("2580", { thenLock: false });
  expect(textOf(await backUp())).not.toMatch(/lock|biometric|salt|hash/i);
  await restore(
    tampered(file, "dagsaga.json", ({ settings }) =>
      Object.assign(settings, { lockEnabled: false })
    )
  );
  await relaunch();
  expect(app.stores.settings.getState().lockEnabled).toBe(true);
});

test("saying no at the preview, or a disk that fills, leaves the calendar as it was", async () => {
  await moveToNewPhone();
  await install();
  const before = rows();
  expect(await restore(file, app.transfer.dismiss)).toBeNull();
  const outcome = await restore(file, () => {
    phone.setFreeBytes(0);
    app.transfer.accept({ replaceMine: true });
  });
  expect([outcome, rows(), ownFiles()]).toEqual([
    { stage: "failed", reason: "diskFull" },
    before,
    []
  ]);
});

test("a restore that is killed at any point has happened wholly or not at all", async () => {
  const whole = await calendar();
  const outcomes = new Set();
  for (let calls = 1, isDone = false; !isDone; calls++) {
    await moveToNewPhone();
    isDone = await killAfter(calls, () => restore(file));
    await relaunch();
    await app.ownFiles.clearUnfinished();
    expect([
      [[], 0],
      [whole, 1]
    ]).toContainEqual([await calendar(), ownFiles().length]);
    outcomes.add(rows().length);
  }
  expect([...outcomes]).toEqual([0, 2]);
});

test("a backup that is cancelled shares nothing", async () => {
  const packing = app.transfer.backUp();
  app.transfer.dismiss();
  await packing;
  expect([phone.sharedFiles().length, app.stores.work.getState().transfer]).toEqual([1, null]);
});

test("a sent day brings its pictures and words, but no place, setting or removal", async () => {
  await phone.addAssets([{ ...photos(9)[8], kind: "video" }]);
  await app.settings.change({ language: "da" });
  await relaunch();
  await app.transfer.sendDay(TODAY, [rows()[0].id, rows()[2].id]);
  const day = lastShared();
  expect(textOf(day)).not.toMatch(/59\.8472|17\.6194|IMG_[23]|language/);

  await moveToNewPhone({ withPictures: false });
  await install();
  for (let time = 0; time < 2; time++) await restore(day);
  expect(await calendar()).toMatchObject([
    {
      picture: "IMG_1.jpg",
      caption: "From the file",
      words: "The file's voice",
      place: [null, null]
    },
    { picture: "IMG_4.mp4" }
  ]);
});
