import { sized } from "../support/sized.mjs";
import { at, expect, expectHeard, photos, startWith, swipeLeft, test, TODAY } from "./fixtures.mjs";

test("today moves at midnight, and loses its coming marker", async ({ app, page }) => {
  await app.start("empty");
  const friday = app.button(/^Friday 8 January/);
  await expect(friday.getByTestId("coming-mark")).toBeVisible();
  await page.clock.fastForward("08:01:00");
  await expect(friday.getByTestId("today-outline")).toBeVisible();
  await expect(friday.getByTestId("coming-mark")).toHaveCount(0);
});

test("swipes, the jump and the way back move the calendar, and the view is remembered", async ({
  app
}) => {
  await app.start("demo");
  await swipeLeft(app.button(/^Saturday 16/));
  await app.tap("February 2027, Choose a month");
  for (let step = 0; step < 13; step++) await app.answer("Ten years back");
  await app.answer("January 1900");
  await expect(app.button("Monday 1 January 1900, no pictures")).toBeVisible();
  await expect(app.button("Previous month")).toBeDisabled();
  await app.tap("Back to today");
  expect(await app.phone.announced()).toEqual(["February 2027", "January 1900", "January 2027"]);

  await app.control("radio", "Week").click();
  await expect(app.button(/^Video/).getByTestId("video-mark")).toBeVisible();
  await app.relaunch();
  await app.tap("Photo, 15:05, We met Bosse.");
  await expect(app.control("heading", "Thursday · 4 of 4")).toBeVisible();
});

test("a day and a plan say when they are, and a plan counts its days in dots", async ({ app }) => {
  await app.start("demo");
  await app.tap("Yesterday");
  await app.tap(/^Say the day/);
  await app.back();
  await app.tap("Coming");
  await app.tap("Speak: Tuesday 12 January");
  await app.tap("Speak: Wednesday 20 January");
  await expectHeard(app, [
    "Yesterday, Wednesday 6 January",
    "Dentist. On Tuesday. In 5 days.",
    "Swimming. On Wednesday. Cancelled."
  ]);
  await expect(app.button(/^Dentist/).getByTestId("dot")).toHaveCount(5);
  await app.tap(/^Dentist/);
  await expect(app.button("Say the day: Tuesday 12 January")).toBeVisible();
});

test("limited access shows the chosen pictures and a notice, until it is widened", async ({
  app
}) => {
  await app.start("empty");
  await app.phone.setAccess("library", "limited");
  const ids = await app.phone.addAssets(photos(10));
  await app.phone.setAccess("library", "limited", ids.slice(0, 3));
  await app.phone.foreground();
  await expect(app.button(/, 3 pictures/)).toBeVisible();
  await expect(app.text(/Photo access is limited/)).toBeVisible();
  await app.phone.setAccess("library", "granted");
  await app.phone.foreground();
  await expect(app.button(/, 10 pictures/)).toBeVisible();
  await expect(app.text(/Photo access is limited/)).toHaveCount(0);
});

test("during a ten-year first import this month comes first, and the calendar answers", async ({
  app,
  page
}) => {
  test.slow();
  const total = sized(8000, 100_000);
  const count = async () => (await app.phone.query("SELECT count(*) AS n FROM media_items"))[0].n;
  await app.start("empty");
  await page.evaluate(
    ([length, now]) =>
      window.phone
        .addAssets(
          Array.from({ length }, (_, index) => ({
            creationTime: now - Math.floor((index / length) * 3650 * 86_400) * 1000,
            kind: index % 10 === 9 ? "video" : "photo"
          }))
        )
        .then(() => {}),
    [total, at("12:00")]
  );

  await expect(page.getByRole("progressbar")).toBeVisible();
  await expect(app.button(/^Friday 1 January 2027, \d+ pictures/)).toBeVisible();
  const [first] = await app.phone.query("SELECT calendarDate FROM media_items WHERE rowid = 1");
  expect(first.calendarDate).toMatch(/^2027-01/);
  await app.tap("Previous month");
  await app.tap(/^Thursday 24 December 2026, \d+ pictures/);
  await expect(app.items().first().locator("img").last()).toBeVisible();
  await expect.poll(count, { timeout: 200_000 }).toBe(total);
});

test("a day of 2,000 pictures draws only those in view, and explains why it can't be reordered", async ({
  app
}) => {
  await startWith(app, [
    ...Array(300).fill({ creationTime: at("06:00") }),
    ...Array.from({ length: 1650 }, (_, second) => ({ creationTime: at("07:00") + second * 1000 })),
    ...Array(50).fill({ creationTime: at("23:59") })
  ]);
  await expect(app.text("2000")).toBeVisible();
  for (const way of [
    app.control("radio", "Week"),
    app.button("Today"),
    app.button("Play slideshow")
  ]) {
    await way.click();
    await expect(
      app.page.getByLabel("Photo, 06:00").filter({ visible: true }).first()
    ).toBeVisible();
    expect(await app.page.getByLabel(/^Photo/).count()).toBeLessThan(60);
  }
  await expect(app.text("1 / 2000")).toBeVisible();
  await app.visit(`/reorder/${TODAY}`);
  await expect(app.text("A day with more than 1,440 pictures can’t be reordered.")).toBeVisible();
});

test("an address that names nothing leads home, or says so", async ({ app }) => {
  await app.start("empty");
  for (const address of ["/day/2027-02-30", "/slideshow/1899-12-31", "/nowhere"]) {
    await app.visit(address);
    await expect(app.byId("today-outline")).toBeVisible();
  }
  await app.visit("/item/' OR 1=1 --");
  await expect(app.text("This picture is not in the calendar")).toBeVisible();
});
