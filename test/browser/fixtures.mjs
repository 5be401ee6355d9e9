import { test as base, expect } from "@playwright/test";
import { driverFor } from "../../dev/tools/driver.mjs";
import { serve } from "../../dev/tools/serve.mjs";
import { NOW } from "../../dev/tools/tour.mjs";

export { expect };

export const TODAY = "2027-01-07";

/** A winter's clock time in the tests' zone, in milliseconds. */
export const at = (clock, day = TODAY) => Date.parse(`${day}T${clock}+01:00`);

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, provide) => {
      const server = await serve();
      await provide(server);
      server.close();
    },
    { scope: "worker" }
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Every test also fails on a warning or an error in the console. */
  async app({ page }, provide) {
    const complaints = [];
    page.on("pageerror", (error) => complaints.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) complaints.push(message.text());
    });
    await page.clock.install({ time: NOW });
    await provide(driverFor(page));
    expect(complaints).toEqual([]);
  }
});

/** Starts an empty calendar and lets these assets, all from today, arrive in it. */
export async function startWith(app, assets) {
  await app.start("empty");
  const ids = await app.phone.addAssets(assets);
  await expect(app.byId(`day-${TODAY}`)).toHaveAccessibleName(
    new RegExp(` ${assets.length} picture`)
  );
  return ids;
}

export const photos = (count) =>
  Array.from({ length: count }, (_, index) => ({ creationTime: at("08:00") + index * 60_000 }));

export const expectHeard = (app, sounds) =>
  expect
    .poll(async () => (await app.phone.heard()).map(({ kind, text }) => text ?? kind))
    .toEqual(sounds);

export const labelsOf = (locator) =>
  locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));

export async function recordASecond(app) {
  await app.tap("Record");
  await expect(app.page.getByRole("timer")).toHaveText(/^0:(?!00)/);
}

export async function swipeLeft(from) {
  const { mouse } = from.page();
  const { x, y, width, height } = await from.boundingBox();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(20, y + height / 2, { steps: 12 });
  await mouse.up();
}
