import * as fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import { phone } from "../doubles/phone";
import { app, install, ownFiles, photos, record, rows } from "../support/runningApp";
import { sized } from "../support/sized.mjs";
import { backUp, calendar, moveToNewPhone, restore, tampered } from "../support/transfers";

let file;
let whole;

const withManifest = (changes) =>
  tampered(file, "dagsaga.json", (about) => Object.assign(about, changes));
const withItem = (changes) =>
  tampered(file, "items/1.json", ([item]) => Object.assign(item, changes));
const withEntry = (name, bytes) => zipSync({ ...unzipSync(file), [name]: bytes });

beforeEach(async () => {
  await phone.addAssets(photos(2));
  await install();
  for (const row of rows()) {
    await app.captions.type(row.id, `About ${row.assetName}`);
    await record(row, `Voice for ${row.assetName}`);
  }
  [whole, file] = [await calendar(), await backUp()];
  await moveToNewPhone({ withPictures: false });
});

test.each([
  ["is empty", "fileNotOurs", () => new Uint8Array()],
  ["is text", "fileNotOurs", () => strToU8("Dear diary")],
  ["is another zip", "fileNotOurs", () => zipSync({ "a.txt": strToU8("a") })],
  ["names another format", "fileNotOurs", () => withManifest({ format: "other" })],
  ["is cut short", "fileCutShort", () => file.subarray(0, file.length - 30)],
  ["is newer", "fileNewer", () => withManifest({ version: 2 })],
  ["has an entry outside its folder", "fileUnsafe", () => withEntry("../a.txt", strToU8("a"))],
  ["points outside its folder", "fileUnsafe", () => withItem({ audioUri: "audio/../../a.db" })],
  [
    "claims too many pages",
    "fileTooLarge",
    () => withManifest({ pages: { items: 1001, exclusions: 0 } })
  ],
  ["has a huge page", "fileTooLarge", () => withEntry("items/1.json", new Uint8Array(8_000_001))],
  ["lacks a recording", "fileDamaged", () => withItem({ audioUri: "audio/absent.m4a" })],
  ["has a day that doesn't exist", "fileDamaged", () => withItem({ calendarDate: "2027-02-30" })],
  ["has an overlong caption", "fileDamaged", () => withItem({ caption: "a".repeat(501) })]
])("a file that %s is refused as %s, and changes nothing", async (_what, reason, make) => {
  expect(await restore(make())).toEqual({ stage: "failed", reason });
  expect([rows(), ownFiles()]).toEqual([[], []]);
});

test("a backup that a computer has unpacked and packed again still opens", async () => {
  await restore(zipSync({ "My backup": unzipSync(file), ".DS_Store": strToU8("x") }));
  expect(await calendar()).toEqual(whole);
});

test("any damage gives a refusal or the right calendar", () => {
  const damage = fc.record({
    share: fc.nat(9999),
    removed: fc.nat(3),
    added: fc.uint8Array({ maxLength: 3 })
  });
  const flip = fc.record({
    share: fc.nat(9999),
    removed: fc.constant(1),
    added: fc.uint8Array({ minLength: 1, maxLength: 1 })
  });
  return fc.assert(
    fc.asyncProperty(fc.oneof(flip, damage), async ({ share, removed, added }) => {
      await moveToNewPhone();
      const bytes = [...file];
      bytes.splice((share / 10_000) * bytes.length, removed, ...added);
      const { stage, reason } = await restore(Uint8Array.from(bytes));
      if (stage === "restored") return expect(await calendar()).toEqual(whole);
      expect([reason, rows(), ownFiles()]).toEqual([expect.stringMatching(/^file/), [], []]);
    }),
    { seed: 4, numRuns: sized(150, 2000), unbiased: true }
  );
});
