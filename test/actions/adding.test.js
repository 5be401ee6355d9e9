import { isIos, os } from "../doubles/os";
import { phone } from "../doubles/phone";
import {
  addByHand,
  app,
  arrive,
  at,
  install,
  notice,
  ownFiles,
  photos,
  pictureOf,
  record,
  relaunch,
  rows,
  takePhoto,
  TODAY,
  wordsIn
} from "../support/runningApp";

const NEXT_WEEK = "2027-01-14";
const OLD = { creationTime: at("14:00:07", "2026-01-20"), filename: "dentist.jpg" };

describe("the camera", () => {
  test("files a capture once, with its place, and keeps no copy of what the library holds", async () => {
    await install();
    await takePhoto();
    await app.importing.scan();
    await relaunch();
    expect(rows()).toMatchObject([
      {
        calendarDate: TODAY,
        shownTime: 960,
        source: "camera",
        lat: 59.85,
        deviceAssetId: phone.listAssets()[0].id
      }
    ]);
    expect(ownFiles()).toEqual([]);
  });

  test("gives no pin when location is refused", async () => {
    phone.setAccess("location", "refused");
    await install();
    await takePhoto();
    await relaunch();
    expect(rows()).toMatchObject([{ lat: null }]);
  });

  test("a capture that is removed at once stays out, and stays in the library", async () => {
    await install();
    await takePhoto();
    await app.editing.remove([rows()[0].id]);
    await relaunch();
    for (const autoImport of [false, true]) await app.settings.change({ autoImport });
    await app.importing.scan();
    expect(rows()).toEqual([]);
    expect(phone.listAssets()).toHaveLength(1);
  });

  test("with the library refused, it keeps the picture and hands it over once allowed", async () => {
    phone.setAccess("library", "refused");
    await install();
    await takePhoto();
    expect(await pictureOf(rows()[0])).toBe("shot.jpg");
    // Android saves to the library without asking.
    expect(await app.editing.lossesOf([rows()[0].id])).toMatchObject({ pictures: isIos ? 1 : 0 });

    phone.setAccess("library", "granted");
    await relaunch();
    expect(await Promise.all(rows().map(pictureOf))).toEqual(["shot.jpg"]);
    expect([phone.listAssets().length, ownFiles()]).toEqual([1, []]);
  });
});

describe("adding from the library", () => {
  test.each([
    ["its id", { withIds: true }, {}],
    ["its name", { withIds: false }, {}],
    ["its second, when the picker renames it", { withIds: false }, { pickedName: "1000.jpg" }]
  ])("finds the picture by %s, and copies nothing", async (_how, options, quirk) => {
    await install();
    await addByHand(await arrive([{ ...OLD, ...quirk }]), NEXT_WEEK, options);
    expect(rows()).toMatchObject([{ calendarDate: NEXT_WEEK, shownTime: 840, source: "library" }]);
    expect([await pictureOf(rows()[0]), os.disk.size]).toEqual(["dentist.jpg", 0]);
  });

  test("keeps a copy, at noon, of a pick that it can't trace, so an emptied cache loses nothing", async () => {
    await install({ autoImport: false });
    await addByHand(await arrive([{ ...OLD, creationTime: null }]), NEXT_WEEK, { withIds: false });
    phone.update();
    await relaunch();
    expect([await pictureOf(rows()[0]), rows()[0].shownTime]).toEqual(["dentist.jpg", 720]);
  });

  test("works for a picture that was removed, and leaves other items of it alone", async () => {
    await install();
    const ids = await arrive(photos(1));
    await app.editing.remove([rows()[0].id]);
    for (const day of ["1900-01-01", "2028-02-29", "2127-01-07"]) await addByHand(ids, day);
    await app.editing.remove([rows()[1].id]);
    await relaunch();
    expect(rows().map((row) => row.calendarDate)).toEqual(["1900-01-01", "2127-01-07"]);
  });

  test("is refused with the library, and explains a failed pick or a file of another kind", async () => {
    await install();
    phone.setOnline(false);
    await addByHand(await arrive([{ ...OLD, inCloud: true }]), TODAY);
    expect(notice()).toBe("errors.pickFailed");
    await addByHand(await arrive([{ ...OLD, kind: "audio" }]), TODAY);
    expect(notice()).toBe("add.skipped");
    phone.setAccess("library", "refused");
    await addByHand(await arrive([OLD]), TODAY);
    expect([notice(), rows()]).toEqual(["errors.libraryRefused", []]);
  });

  test("goes on with the same day after Android has ended the app in mid-pick", async () => {
    await install();
    const ids = await arrive([OLD]);
    app.adding.pick(NEXT_WEEK);
    await app.importing.scan();
    phone.configure({ pendingPick: { ids } });
    await relaunch();
    expect(app.stores.work.getState().picked).toMatchObject({
      day: NEXT_WEEK,
      picks: [{ filename: "dentist.jpg" }]
    });
  });
});

test("a copy on another day keeps picture, caption and recording when the original is removed", async () => {
  await install({ autoImport: false });
  await addByHand(await arrive([{ ...OLD, creationTime: null }]), TODAY, { withIds: false });
  const [original] = rows();
  await app.captions.type(original.id, "Dentist");
  await record(original, "Open wide");
  await app.editing.copy(original.id, { day: NEXT_WEEK, minute: 600 });
  await app.editing.remove([original.id]);

  const [copy] = rows();
  expect(copy).toMatchObject({ calendarDate: NEXT_WEEK, shownTime: 600, caption: "Dentist" });
  expect([await pictureOf(copy), wordsIn(copy)]).toEqual(["dentist.jpg", "Open wide"]);
  expect(ownFiles().sort()).toEqual([copy.audioUri, copy.localUri]);
});
