import { contentOf } from "../doubles/os";
import { phone } from "../doubles/phone";
import {
  addByHand,
  app,
  arrive,
  at,
  install,
  photos,
  relaunch,
  rows,
  thumbnailOf,
  TODAY
} from "../support/runningApp";

const filing = () => rows().map((row) => [row.calendarDate, row.shownTime]);

test("an evening photo and video stay on their own day", async () => {
  phone.configure({ timeZone: "America/Los_Angeles" });
  const creationTime = Date.parse("2026-05-12T19:30-07:00");
  await phone.addAssets([{ creationTime }, { creationTime, kind: "video" }]);
  await install({ startDate: "2026-05-01" });
  expect(rows()).toMatchObject(Array(2).fill({ calendarDate: "2026-05-12", sortTime: 1170 }));
});

test("a photo just after midnight is on the new day and month", async () => {
  phone.configure({ timeZone: "Europe/Helsinki" });
  await phone.addAssets([{ creationTime: Date.parse("2026-06-01T00:20+03:00") }]);
  await install({ startDate: "2026-06-01" });
  expect(filing()).toEqual([["2026-06-01", 20]]);
});

test("the start date begins at local midnight", async () => {
  await phone.addAssets([{ creationTime: at("00:00") - 1 }, { creationTime: at("00:00") }]);
  await install({ startDate: TODAY });
  expect(filing()).toEqual([[TODAY, 0]]);
});

test("both nights when the clocks change are filed by the clock on the wall", async () => {
  const times = [
    "03-29T01:59+01:00",
    "03-29T03:00+02:00",
    "10-25T02:30+02:00",
    "10-25T02:31+01:00"
  ];
  await phone.addAssets(times.map((time) => ({ creationTime: Date.parse(`2026-${time}`) })));
  await install({ startDate: "2026-03-01" });
  expect(filing()).toEqual([
    ["2026-03-29", 119],
    ["2026-03-29", 180],
    ["2026-10-25", 150],
    ["2026-10-25", 151]
  ]);
});

test("travel moves nothing that is filed, and new photos follow the new zone", async () => {
  phone.setClock("2026-07-04T12:00+02:00");
  await install({ startDate: "2026-07-01" });
  const [early] = await arrive(
    ["00:30", "23:30"].map((clock) => ({ creationTime: Date.parse(`2026-07-03T${clock}+02:00`) }))
  );
  await addByHand([early], "2026-08-10", { minute: 480 });

  for (const timeZone of [
    "America/New_York",
    "Asia/Bangkok",
    "Pacific/Kiritimati",
    "Asia/Kathmandu"
  ]) {
    phone.configure({ timeZone });
    await relaunch();
    expect(filing()).toEqual([
      ["2026-07-03", 30],
      ["2026-07-03", 1410],
      ["2026-08-10", 480]
    ]);
  }
  await arrive([{ creationTime: Date.parse("2026-07-04T15:00+05:45") }]);
  expect(filing()).toContainEqual(["2026-07-04", 900]);
});

test("an undated picture is filed by when it was changed, and only once", async () => {
  await phone.addAssets([{ creationTime: null, modificationTime: at("10:15") }]);
  await install({ startDate: TODAY });
  phone.listAssets()[0].modificationTime = at("15:00");
  await relaunch();
  expect(filing()).toEqual([[TODAY, 615]]);
});

test("a photo that is received hours or weeks after it was taken still appears", async () => {
  phone.setClock("2026-03-10T16:00+01:00");
  await install({ startDate: "2026-02-01" });
  phone.setClock("2026-03-10T17:00+01:00");
  await arrive([{ creationTime: at("10:00", "2026-03-10") }, ...photos(1, "2026-02-02")]);
  expect(filing()).toEqual([
    ["2026-02-02", 480],
    ["2026-03-10", 600]
  ]);
});

test("a scan with the clock a year ahead hides no late, undated or later photo", async () => {
  await install();
  phone.setClock("2028-01-07T16:00+01:00");
  await relaunch();
  phone.setClock("2027-01-07T16:30+01:00");
  const undated = Array(50).fill({ creationTime: null, modificationTime: at("12:00") });
  await arrive([...photos(500, "2026-12-31"), ...undated, { creationTime: at("16:29") }]);
  await relaunch();
  expect(await app.read("covers", ["1900-01-01", "2100-01-01"])).toEqual({
    "2026-12-31": expect.objectContaining({ count: 500 }),
    [TODAY]: expect.objectContaining({ count: 51 })
  });
});

test("an earlier start date brings in older pictures, and a later one removes none", async () => {
  await phone.addAssets([...photos(1, "2026-06-01"), ...photos(1)]);
  await install();
  expect(rows()).toHaveLength(1);
  for (const startDate of ["2026-06-01", TODAY]) {
    await app.settings.change({ startDate });
    await app.importing.scan();
    expect(rows()).toHaveLength(2);
  }
});

test.each([
  [8064, 6048, 300, 225],
  [3024, 4032, 225, 300],
  [16000, 2000, 300, 38],
  [200, 100, 200, 100]
])("a picture of %d by %d gets a thumbnail of %d by %d", async (width, height, ...small) => {
  await install();
  await arrive([{ creationTime: at("09:00"), width, height }]);
  const thumbnail = contentOf((await thumbnailOf(rows()[0])).uri);
  expect([thumbnail.width, thumbnail.height]).toEqual(small);
});
