import { gps } from "exifr/dist/full.esm.mjs";
import { strFromU8, unzipSync } from "fflate";
import { at, expect, expectHeard, labelsOf, test, TODAY } from "./fixtures.mjs";

const everything = (app) =>
  app.phone
    .query(`SELECT assetName, calendarDate, shownTime, caption, audioDurationSec, cancelled, missing
    FROM media_items ORDER BY calendarDate, sortTime`);

async function sharedFile({ phone, page }) {
  await expect.poll(phone.sharedFiles, { timeout: 60_000 }).toHaveLength(1);
  const [{ url }] = await phone.sharedFiles();
  return Buffer.from(await page.evaluate(async (address) => (await fetch(address)).bytes(), url));
}

async function restore(app, file) {
  await app.phone.setNextDocument(`data:;base64,${file.toString("base64")}`);
  await app.tap("Restore from a file");
  await app.answer("Add");
  await expect(app.dialog).toContainText("It’s in the calendar");
  await app.answer("Close");
}

async function backUp(app) {
  await app.tap("Settings");
  await app.tap("Back up");
  const file = await sharedFile(app);
  await expect(app.text("Last backup: 7 January 2027")).toBeVisible();
  return file;
}

test("the demo moves to a phone with other ids: captions, recordings, order, plans and removals", async ({
  app
}) => {
  await app.start("demo");
  await app.tap("Today");
  await app.tap("Reorder");
  await app.tap(/^Later: Photo, 07:40/);
  await app.tap("Done");
  await app.tap(/Bosse/);
  await app.tap("Remove from calendar");
  await app.answer("Remove");
  await expect(app.items()).toHaveCount(3);
  await app.back();
  const [before, assets] = [await everything(app), await app.phone.listAssets()];
  const file = await backUp(app);

  await app.start("new");
  await app.phone.addAssets(assets.filter((asset) => asset.creationTime > at("00:00")));
  const oldIds = assets.map((asset) => asset.id);
  expect((await app.phone.listAssets()).filter(({ id }) => !oldIds.includes(id))).toHaveLength(
    assets.length
  );
  await restore(app, file);

  await expect
    .poll(() => app.phone.query("SELECT 1 FROM settings WHERE name = 'lastScanAt'"))
    .toHaveLength(1);
  expect(await everything(app)).toEqual(before);
  await app.tap("Today");
  await app.tap("Play slideshow");
  await app.tap("Next");
  await expect.poll(app.phone.announced).toContain("2 of 3");
  await expectHeard(app, ["We took the bus to school.", "recording"]);
});

test("on a phone with an empty library, every captioned photo still shows", async ({ app }) => {
  await app.start("demo");
  const captioned = "SELECT count(*) FROM media_items WHERE caption <> '' AND kind = 'photo'";
  const before = await app.phone.query(captioned);
  const file = await backUp(app);
  await app.start("empty");
  await app.tap("Settings");
  await restore(app, file);

  expect(await app.phone.query(`${captioned} AND localUri GLOB 'media/*' AND NOT missing`)).toEqual(
    before
  );
  await app.visit(`/day/${TODAY}`);
  await expect
    .poll(() =>
      app
        .items()
        .locator("img")
        .evaluateAll((images) => images.map((image) => image.naturalWidth))
    )
    .toEqual([300, 300, 300, 300]);
});

// An EXIF block that says 60° north, 18° east.
const GPS_TAGS = `ffe1 0070 457869660000 4d4d002a00000008 0001 8825000400000001 0000001a 00000000
  0002 0002000500000003 00000038 0004000500000003 00000050 00000000
  0000003c00000001 0000000000000001 0000000000000001 0000001200000001 0000000000000001 0000000000000001`;

test("a sent day holds no unticked item, and no coordinates in its data or its photos", async ({
  app,
  page
}) => {
  await app.start("demo");
  const plain = await page.screenshot({ type: "jpeg" });
  const tagged = Buffer.concat([
    plain.subarray(0, 2),
    Buffer.from(GPS_TAGS.replace(/\s/g, ""), "hex"),
    plain.subarray(2)
  ]);
  expect(await gps(tagged)).toEqual({ latitude: 60, longitude: 18 });
  await app.phone.addAssets([
    {
      creationTime: at("06:00", "2027-01-06"),
      url: `data:;base64,${tagged.toString("base64")}`,
      lat: 60,
      lng: 18
    }
  ]);
  await app.tap("Wednesday 6 January 2027, 6 pictures");
  await app.tap("Send");

  await expect
    .poll(() => labelsOf(page.getByRole("checkbox", { checked: false })))
    .toEqual(["Photo, 06:00", "Video, 13:40, I kicked the ball really high.", "Photo, 18:30"]);
  await app.control("checkbox", /^Video/).click();
  await expect(app.text("A video is sent as it is, and may hold a location.")).toBeVisible();
  for (const name of [/^Video/, /ducks/, "Photo, 06:00"])
    await app.control("checkbox", name).click();
  await app.tap("Send 3 pictures");

  const entries = Object.entries(unzipSync(await sharedFile(app)));
  const ending = (extension) =>
    entries.filter(([name]) => name.endsWith(extension)).map(([, bytes]) => bytes);
  const data = ending(".json")
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(data).toContain("I swam without floats!");
  expect(data).not.toMatch(/ducks|ball|"lat"|"lng"|59\.87|settings/);
  expect([entries.length, ending(".ogg").length]).toEqual([6, 1]);
  expect(await Promise.all(ending(".jpg").map((photo) => gps(photo)))).toEqual([
    undefined,
    undefined,
    undefined
  ]);
});
