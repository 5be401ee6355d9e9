import {
  expect,
  expectHeard,
  labelsOf,
  photos,
  recordASecond,
  startWith,
  test,
  TODAY
} from "./fixtures.mjs";

test("twelve photos get captions and voices in at most 40 taps, and keep them", async ({
  app,
  page
}) => {
  await startWith(app, photos(12));
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, { capture: true });
  });

  await app.tap("Today");
  await app.items().first().click();
  await app.control("textbox", "Caption").click();
  for (let number = 1; number <= 12; number++) {
    await expect(app.control("heading", `Thursday · ${number} of 12`)).toBeVisible();
    await page.keyboard.type(`Picture ${number}`);
    await recordASecond(app);
    await app.tap(number < 12 ? "Next" : "Stop recording");
  }
  await expect(app.button("Play recording")).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(40);

  await app.visit(`/slideshow/${TODAY}`);
  for (let number = 1; number <= 12; number++) {
    await expect(
      app.control("img", new RegExp(`has a recording, Picture ${number}$`))
    ).toBeVisible();
    await app.tap("Next");
  }
  await expectHeard(app, Array(12).fill("recording"));
});

test("a recording stops by itself at two minutes, and deleting it asks first", async ({
  app,
  page
}) => {
  await startWith(app, photos(1));
  await app.tap("Today");
  await app.items().click();
  await recordASecond(app);
  await page.clock.fastForward(125_000);
  await expect(app.button("Play recording")).toContainText("2:00");

  await app.button("Delete recording").press("Enter");
  await expect(app.dialog.locator(":focus")).toHaveCount(1);
  await page.keyboard.press("Escape");
  await expect(app.button("Delete recording")).toBeFocused();
  await app.tap("Delete recording");
  await app.answer("Delete");
  await expect(app.control("img", "Photo, 08:00")).toBeVisible();
});

test("a picture is copied to a coming day, moved, and then told as cancelled", async ({ app }) => {
  await app.start("demo");
  async function set(field, value) {
    await app.answer(new RegExp(`^${field},`));
    await app.dialog.getByLabel(field, { exact: true }).fill(value);
  }
  await app.tap("Today");
  await app.tap(/pancakes/);
  await app.tap("Copy to another day");
  await set("Date", "2028-02-29");
  await app.answer("Copy");
  await expect(app.text("Copied to 29 February 2028")).toBeVisible();

  await app.visit("/day/2028-02-29");
  await app.tap("Photo, 07:40, has a recording, I made pancakes with Dad.");
  await app.tap(/^Change date and time/);
  await set("Time", "14:00");
  await app.answer("Save");
  await app.control("switch", "Cancelled").click();
  await app.back();
  await expect(app.button(/^Photo, 14:00, Cancelled/).getByTestId("cancelled-cross")).toBeVisible();
  await app.tap("Play slideshow");
  await expectHeard(app, ["Cancelled", "recording"]);
});

test("a day is reordered by arrow and by drag, and keeps its times", async ({ app, page }) => {
  await startWith(app, photos(3));
  await app.tap("Today");
  await app.tap("Reorder");
  await app.tap("Earlier: Photo, 08:02");
  await expect(app.items()).toContainText(["08:00", "08:02", "08:01"]);

  await app.byId("drag-handle").first().hover();
  await page.mouse.down();
  await expect(app.items().first()).toHaveCSS("background-color", "rgb(239, 229, 221)");
  await page.mouse.move(60, 330, { steps: 30 });
  await page.mouse.up();
  await expect(app.items()).toContainText(["08:02", "08:01", "08:00"]);

  await app.tap("Done");
  const order = ["Photo, 08:02", "Photo, 08:01", "Photo, 08:00"];
  await expect
    .poll(() => app.phone.query("SELECT shownTime FROM media_items ORDER BY sortTime LIMIT 1"))
    .toEqual([{ shownTime: 482 }]);
  await app.relaunch();
  await expect.poll(() => labelsOf(app.items())).toEqual(order);
});

test("voice, rate and colours are chosen in Settings, which also shows storage", async ({
  app
}) => {
  await app.start("demo");
  await app.tap("Settings");
  await app.tap("Weekday colours, Swedish");
  await app.control("radio", "Danish").click();
  await app.tap("Voice, Default voice");
  await app.control("radio", "Alice").click();
  await app.tap("Decrease: Speech rate");
  await app.tap("Hear a sample");
  await expect.poll(app.phone.heard).toMatchObject([{ voice: "en-1", rate: 0.9 }]);
  await expect(app.text("24 GB")).toBeVisible();

  await app.phone.configure({ voices: [] });
  await app.phone.foreground();
  await expect(app.text(/This device has no English voice/)).toBeVisible();
  await app.visit("/");
  await expect(app.button("Yesterday")).toHaveCSS("background-color", "rgb(253, 221, 184)");
});

test("below 200 MB a warning shows and the camera refuses", async ({ app }) => {
  await app.start("empty");
  await app.phone.setFreeBytes(199 * 1024 * 1024);
  for (const address of ["/", "/camera"]) {
    await app.visit(address);
    await expect(app.text(/Less than 200 MB/)).toBeVisible();
  }
  await expect(app.button("Take photo")).toBeDisabled();
});
