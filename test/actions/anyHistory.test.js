// A plain list says what the calendar should hold, while the app lives through a random history.
import * as fc from "fast-check";
import { isDeepStrictEqual } from "node:util";
import { resetOs } from "../doubles/os";
import { phone } from "../doubles/phone";
import {
  app,
  at,
  install,
  kill,
  killAfter,
  pictureOf,
  record,
  relaunch,
  rows,
  takePhoto,
  TODAY,
  wordsIn
} from "../support/runningApp";
import { sized } from "../support/sized.mjs";

const day = fc.constantFrom("2026-11-01", "2026-12-31", TODAY);
const words = fc.string({ minLength: 1, maxLength: 8 });
const step = (kind, fields) =>
  fc.record({
    kind: fc.constant(kind),
    which: fc.nat(),
    killedAfter: fc.option(fc.nat(24), { freq: 2 }),
    ...fields
  });

const history = fc.array(
  fc.oneof(
    step("arrive", { day, isDated: fc.boolean() }),
    step("capture"),
    step("caption", { words }),
    step("record", { words }),
    step("move", { day }),
    step("remove"),
    step("newPhone")
  ),
  { minLength: 10, maxLength: 25 }
);

const entry = (name, calendarDate) => ({ name, day: calendarDate, caption: "", words: null });
const changed = (list, item, change) =>
  list.map((one) => (one.name === item.name ? { ...one, ...change } : one));

/** Each gives what to do, and the list as it is once that is done. */
const STEPS = {
  arrive({ list, name, day: on, isDated }) {
    const time = at("09:00", on) + Number.parseInt(name) * 1000;
    const asset = { filename: name, creationTime: isDated ? time : null, modificationTime: time };
    return [() => phone.addAssets([asset]).then(app.importing.scan), [...list, entry(name, on)]];
  },
  capture: ({ list, name }) => [() => takePhoto(name), [...list, entry(name, TODAY)]],
  newPhone({ list }) {
    phone.renumberAssets();
    return [app.importing.scan, list];
  },
  caption: ({ list, item, words: caption }) =>
    item && [() => app.captions.type(item.id, caption), changed(list, item, { caption })],
  record: ({ list, item, words: said }) =>
    item && [() => record(item, said), changed(list, item, { words: said })],
  move: ({ list, item, day: to }) =>
    item && [
      () => app.editing.move(item.id, { day: to, minute: 5 }),
      changed(list, item, { day: to })
    ],
  remove: ({ list, item }) =>
    item && [() => app.editing.remove([item.id]), list.filter(({ name }) => name !== item.name)]
};

async function shown() {
  const list = [];
  for (const row of rows()) {
    list.push({
      name: await pictureOf(row),
      day: row.calendarDate,
      caption: row.caption,
      words: wordsIn(row)
    });
  }
  return list.sort((one, other) => one.name.localeCompare(other.name));
}

test("nothing is lost, doubled or brought back, whenever the app is killed", () =>
  fc.assert(
    fc.asyncProperty(history, async (steps) => {
      await kill();
      resetOs();
      await install();
      let list = [];

      for (const [index, { kind, which, killedAfter, ...details }] of steps.entries()) {
        phone.setClock(`${TODAY}T16:${10 + index}+01:00`);
        const row = rows()[which % list.length];
        const item = row && { id: row.id, name: await pictureOf(row) };
        const [work, after] =
          STEPS[kind]({ list, item, name: `${100 + index}.jpg`, ...details }) ?? [];
        if (!work) continue;

        const isDone = await killAfter(killedAfter ?? Infinity, work);
        if (killedAfter !== null) await relaunch();
        const now = await shown();
        // A step that was cut short happened wholly or not at all.
        if (isDone || kind === "arrive" || !isDeepStrictEqual(now, list))
          expect(now).toEqual(after);
        list = now;
      }
    }),
    { seed: 8, numRuns: sized(25, 400) }
  ));
