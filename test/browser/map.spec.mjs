import { sized } from "../support/sized.mjs";
import { at, expect, test } from "./fixtures.mjs";

test("a crowded map adds up, leaves out 0,0, and lists its places while tiles fail", async ({
  app,
  page
}) => {
  test.slow();
  const quarter = sized(150, 5000);
  const groups = [
    ["2027-01-02", () => ({ lat: 59.85, lng: 17.63 })],
    ["2026-12-02", (index) => ({ lat: -17 + index / 500, lng: 179.9 })],
    ["2026-12-03", (index) => ({ lat: -17 + index / 500, lng: -179.9 })],
    ["2026-11-02", (index) => ({ lat: 35, lng: 100 + index / 200 })],
    ["2026-10-02", () => ({ lat: 0, lng: 0 })]
  ];
  await app.start("empty");
  await app.phone.setOnline(false);
  await app.phone.addAssets(
    groups.flatMap(([day, placeOf]) =>
      Array.from({ length: quarter }, (_, index) => ({
        creationTime: at("08:00", day) + index * 1000,
        ...placeOf(index)
      }))
    )
  );
  const pinTotal = async () =>
    (await app.byId("pin").allTextContents()).reduce((sum, count) => sum + Number(count), 0);

  await app.tap("Map");
  await expect(app.text("Map needs internet")).toBeVisible();
  await expect.poll(pinTotal, { timeout: 200_000 }).toBe(4 * quarter);
  await app.phone.setOnline(true);
  await expect(app.text("Map needs internet")).toHaveCount(0);

  for (let round = 0; round < sized(1, 17); round++) {
    for (const [month, share] of [
      ["December 2026", 2],
      ["November 2026", 1],
      ["All months", 4]
    ]) {
      await app.tap(/^Month, /);
      await expect(page.getByRole("radio")).toHaveCount(4);
      await app.control("radio", month).click();
      await expect.poll(pinTotal).toBe(share * quarter);
    }
  }

  await app.tap(`Place, ${quarter} pictures, 2 January`);
  await app.tap("Next");
  await expect(app.text(`2 / ${Math.ceil(quarter / 3)}`)).toBeVisible();
  await app
    .button(/^2 January 2027, Photo/)
    .first()
    .click();
  await expect(app.control("heading", `Saturday · ${quarter - 3} of ${quarter}`)).toBeVisible();
});
