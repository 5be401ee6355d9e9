// Every later release must open these two files as they are.
import { readFileSync } from "node:fs";
import { Database } from "node-sqlite3-wasm";
import { phone } from "../doubles/phone";
import { app, at, photos, relaunch, start } from "../support/runningApp";
import { calendar, restore } from "../support/transfers";

const CALENDAR = [
  {
    picture: "IMG_1.jpg",
    day: "2027-01-07",
    time: 480,
    caption: "Tandläkaren 🦷",
    words: "Gapa stort",
    cancelled: 0,
    place: [59.5, 17.5]
  },
  {
    picture: "IMG_3.mp4",
    day: "2027-01-07",
    time: 600,
    caption: "",
    words: null,
    cancelled: 0,
    place: [null, null]
  },
  {
    picture: "IMG_1.jpg",
    day: "2027-03-01",
    time: 840,
    caption: "Tandläkaren 🦷",
    words: null,
    cancelled: 1,
    place: [59.5, 17.5]
  }
];
const SETTINGS = { language: "sv", startDate: "2026-11-01", speechRate: 0.8 };

// The second of these was removed from the calendar.
beforeEach(() => phone.addAssets([...photos(2), { creationTime: at("10:00"), kind: "video" }]));

test("a version 1 database opens whole", async () => {
  const database = new Database();
  database.exec(readFileSync("test/fixtures/database-v1.sql", "utf8"));
  const [{ audioUri }] = database.all("SELECT audioUri FROM media_items WHERE audioUri NOT NULL");
  const recording = [`file:///A/Documents/${audioUri}`, Buffer.from('{"words":"Gapa stort"}')];
  phone.configure({ database, disk: new Map([recording]) });

  await relaunch();
  expect(await calendar()).toEqual(CALENDAR);
  expect(app.stores.settings.getState()).toMatchObject(SETTINGS);
});

test("a version 1 backup opens whole", async () => {
  await start();
  await restore(readFileSync("test/fixtures/backup-v1.zip"));
  expect(await calendar()).toEqual(CALENDAR);
  expect(app.stores.settings.getState()).toMatchObject(SETTINGS);
});
