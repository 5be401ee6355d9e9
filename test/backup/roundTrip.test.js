import * as fc from "fast-check";
import { resetOs } from "../doubles/os";
import { phone } from "../doubles/phone";
import { app, at, install, kill, record, rows } from "../support/runningApp";
import { sized } from "../support/sized.mjs";
import { backUp, calendar, moveToNewPhone, restore } from "../support/transfers";

const caption = fc.oneof(
  fc.constantFrom(
    "Åt räkmacka 🦐",
    "Hyvää yötä",
    "Blåbærsyltetøy",
    "Rødgrød",
    '👨‍👩‍👧 "Hi"\n%{x}',
    "🎈".repeat(500)
  ),
  fc.string({ unit: "grapheme", maxLength: 30 })
);
const when = fc.record({
  day: fc
    .date({ min: new Date("1900-01-01"), max: new Date("2127-01-07"), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
  minute: fc.nat(1439)
});
const picture = fc.record(
  {
    kind: fc.constantFrom("photo", "photo", "video"),
    hoursAgo: fc.nat(1500),
    isDated: fc.boolean(),
    caption,
    words: fc.string({ minLength: 1 }),
    movedTo: when,
    copiedTo: when,
    isCancelled: fc.boolean(),
    isRemoved: fc.boolean()
  },
  { requiredKeys: ["kind", "hoursAgo", "isDated"] }
);

async function live(pictures, language) {
  await kill();
  resetOs();
  const assetIds = await phone.addAssets(
    pictures.map(({ kind, hoursAgo, isDated }, index) => {
      const time = at("12:00") - hoursAgo * 3_600_000 - index * 1000;
      return {
        kind,
        creationTime: isDated ? time : null,
        modificationTime: time,
        lat: index + 1,
        lng: -3.5
      };
    })
  );
  await install({ language });
  for (const [index, wish] of pictures.entries()) {
    const { id } = rows().find((row) => row.deviceAssetId === assetIds[index]);
    if (wish.caption) await app.captions.type(id, wish.caption);
    if (wish.words && wish.kind === "photo") await record({ id }, wish.words);
    if (wish.movedTo) await app.editing.move(id, wish.movedTo);
    if (wish.copiedTo) await app.editing.copy(id, wish.copiedTo);
    if (wish.isCancelled) await app.editing.setCancelled(id, true);
    if (wish.isRemoved) await app.editing.remove([id]);
  }
}

test("any calendar comes back whole on a new phone, whether or not auto-import ran first, and twice over", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(picture, { maxLength: 10 }),
      fc.constantFrom("sv", "en", "fi", "nb", "da"),
      fc.boolean(),
      async (pictures, language, importsFirst) => {
        await live(pictures, language);
        const before = await calendar();
        const file = await backUp();

        await moveToNewPhone();
        if (importsFirst) await install();
        for (let time = 0; time < 2; time++) {
          expect(await restore(file)).toMatchObject({
            stage: "restored",
            summary: { contested: 0 }
          });
          expect(await calendar()).toEqual(before);
        }
        expect(app.stores.settings.getState()).toMatchObject({ language, firstRunDone: true });
      }
    ),
    { seed: 6, numRuns: sized(30, 300) }
  ));
