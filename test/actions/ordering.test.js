import * as fc from "fast-check";
import { phone } from "../doubles/phone";
import {
  app,
  arrive,
  at,
  install,
  kill,
  notice,
  photos,
  relaunch,
  rows,
  TODAY
} from "../support/runningApp";

const SEEDED = { seed: 2027, numRuns: 25 };
const shownIds = () => app.read("dayIds", [TODAY]);

const secondsOfADay = fc.array(
  fc.oneof(fc.integer({ min: 0, max: 86_399 }), fc.constantFrom(0, 86_340, 86_399)),
  { minLength: 1, maxLength: 40 }
);

async function installWith(seconds) {
  await kill();
  phone.uninstall();
  await phone.deleteAssets(phone.listAssets().map((asset) => asset.id));
  await phone.addAssets(seconds.map((second) => ({ creationTime: at("00:00") + second * 1000 })));
  await install({ startDate: TODAY });
}

test("a day is in the order that its pictures were taken", () =>
  fc.assert(
    fc.asyncProperty(secondsOfADay, async (seconds) => {
      await installWith(seconds);
      const shown = await app.read("itemsById", [await shownIds()]);
      expect(shown.map((item) => (Date.parse(item.takenAt) - at("00:00")) / 1000)).toEqual(
        [...seconds].sort((one, other) => one - other)
      );
    }),
    SEEDED
  ));

test("any new order holds, a minute apart and within the day, and no shown time changes", () =>
  fc.assert(
    fc.asyncProperty(secondsOfADay, fc.gen(), async (seconds, draw) => {
      await installWith(seconds);
      const before = rows();
      const positions = draw(fc.shuffledSubarray, [...before.keys()], { minLength: before.length });
      const wanted = positions.map((position) => before[position]);
      await app.editing.reorder(
        TODAY,
        wanted.map((row) => row.id)
      );
      await relaunch();

      const first = rows()[0].sortTime;
      expect(first + wanted.length).toBeLessThanOrEqual(1440);
      expect(await app.read("itemsById", [await shownIds()])).toMatchObject(
        wanted.map(({ id, shownTime }, index) => ({ id, shownTime, sortTime: first + index }))
      );
    }),
    SEEDED
  ));

test("a thousand pictures that end at 23:59 can be reordered, and more than 1,440 are refused", async () => {
  await installWith(Array.from({ length: 1000 }, (_, index) => 86_399 - index));
  const reversed = (await shownIds()).reverse();
  await app.editing.reorder(TODAY, reversed);
  await relaunch();
  expect(await shownIds()).toEqual(reversed);

  await arrive(photos(441));
  const before = rows();
  await app.editing.reorder(TODAY, reversed.reverse());
  expect([notice(), rows()]).toEqual(["errors.tooManyToReorder", before]);
});

test("an item moves to any day and minute in range, and keeps when it was taken", async () => {
  await installWith([36_000]);
  const [{ id, takenAt }] = rows();
  const range = { min: new Date("1900-01-01"), max: new Date("2127-01-07"), noInvalidDate: true };
  await fc.assert(
    fc.asyncProperty(fc.date(range), fc.nat(1439), async (date, minute) => {
      const day = date.toISOString().slice(0, 10);
      await app.editing.move(id, { day, minute });
      await app.importing.scan();
      expect(rows()).toMatchObject([{ calendarDate: day, shownTime: minute, takenAt }]);
    }),
    SEEDED
  );
});

test.each([
  ["1899-12-31", 0],
  ["2127-01-08", 0],
  ["2027-02-29", 0],
  ["soon", 0],
  [TODAY, 1440]
])("%s at minute %d is refused", async (day, minute) => {
  await installWith([36_000]);
  const before = rows();
  await app.editing.move(before[0].id, { day, minute });
  expect([notice(), rows()]).toEqual(["errors.dateRange", before]);
});
