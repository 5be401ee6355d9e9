import { LANGUAGE_NAMES, stringsOf } from "../../dev/tools/driver.mjs";
import { tour } from "../../dev/tools/tour.mjs";
import {
  at,
  expect,
  expectHeard,
  labelsOf,
  photos,
  recordASecond,
  startWith,
  test,
  TODAY
} from "./fixtures.mjs";

async function openFirstItem(app) {
  await app.tap("Today");
  await app.items().first().click();
}

test("check 1, empty start: a new calendar has no items, and today is outlined", async ({
  app
}) => {
  await app.start("new");
  await app.tap("Continue");
  await expect(app.text("Photos arrive by themselves")).toBeVisible();
  await app.tap("Continue");
  await expect(app.button("Start date, Thursday 7 January 2027")).toBeVisible();
  await app.tap("Open the calendar");

  await expect
    .poll(() => app.phone.query("SELECT 1 FROM settings WHERE name = 'lastScanAt'"))
    .toHaveLength(1);
  await expect(app.button(/, no pictures/)).toHaveCount(31);
  await expect(app.byId("today-outline")).toHaveCount(1);
  await expect(app.button(/^Thursday 7 January/).getByTestId("today-outline")).toHaveCSS(
    "border",
    "3px solid rgb(51, 41, 34)"
  );
});

test("check 2, auto-import: a system camera photo appears on today at its capture time", async ({
  app
}) => {
  await app.start("empty");
  await app.phone.background();
  await app.phone.addAssets([{ creationTime: at("15:42") }]);
  await app.phone.foreground();
  await app.tap("Thursday 7 January 2027, 1 picture, Today");
  await expect(app.button("Photo, 15:42").locator("img").last()).toBeVisible();
});

test("check 3, removal: the library keeps its copy, and it isn't imported again", async ({
  app
}) => {
  const [id] = await startWith(app, photos(1));
  await openFirstItem(app);
  await app.tap("Remove from calendar");
  await app.answer("Remove");
  await expect(app.text("No pictures this day")).toBeVisible();

  await app.relaunch();
  await app.phone.addAssets([{ creationTime: at("09:00") }]);
  await expect.poll(() => labelsOf(app.items())).toEqual(["Photo, 09:00"]);
  expect((await app.phone.listAssets())[0].id).toBe(id);
});

test("check 4, future item: a picture added next month shows with the coming marker", async ({
  app
}) => {
  await app.start("empty");
  await app.phone.addAssets([{ creationTime: at("14:00", "1999-02-01"), filename: "tooth.jpg" }]);
  await app.tap("Next month");
  await app.tap("Tuesday 9 February 2027, no pictures, Coming");
  await app.tap("Add from library");
  await app.answer("tooth.jpg");
  await app.answer("Choose");
  await app.answer("Add");
  await app.tap("Photo, 14:00");
  await app.control("textbox", "Caption").fill("Dentist");
  await app.back();
  await expect(app.button("Photo, 14:00, Dentist")).toBeVisible();
  await app.back();

  const day = app.button("Tuesday 9 February 2027, 1 picture, Coming");
  await expect(day.locator("img").last()).toBeVisible();
  await expect(day.getByTestId("coming-mark")).toBeVisible();
});

test("check 5, weekday colours: every Friday is yellow and every Sunday is red", async ({
  app
}) => {
  await app.start("empty");
  const colorsOf = (weekday) =>
    app
      .button(new RegExp(`^${weekday}`))
      .evaluateAll((cells) =>
        cells.map(({ firstChild: tint }) =>
          [tint, tint.firstChild].map((part) => getComputedStyle(part).backgroundColor)
        )
      );
  await expect
    .poll(() => colorsOf("Friday"))
    .toEqual(Array(5).fill(["rgb(255, 243, 184)", "rgb(255, 226, 92)"]));
  expect(await colorsOf("Sunday")).toEqual(
    Array(5).fill(["rgb(239, 163, 155)", "rgb(196, 43, 43)"])
  );
});

test("check 6, slideshow with a recording: it plays, and the caption isn't synthesised", async ({
  app
}) => {
  await startWith(app, photos(1));
  await openFirstItem(app);
  await app.control("textbox", "Caption").fill("We baked buns");
  await recordASecond(app);
  await app.tap("Stop recording");
  await expect(app.button("Play recording")).toBeVisible();
  await app.back();
  await app.tap("Play slideshow");

  // The position is announced once the slide's sound is over.
  await expect.poll(app.phone.announced).toContain("1 of 1");
  await expectHeard(app, ["recording"]);
});

test("check 7, slideshow with text only: the caption is spoken", async ({ app }) => {
  await startWith(app, photos(1));
  await openFirstItem(app);
  await app.control("textbox", "Caption").fill("We baked buns");
  await app.back();
  await app.tap("Play slideshow");
  await expect
    .poll(app.phone.heard)
    .toEqual([{ kind: "speech", text: "We baked buns", language: "en" }]);
  await expect(app.text("We baked buns")).toBeVisible();
});

test("check 8, no audio on videos: a caption field, and no record control", async ({ app }) => {
  await startWith(app, [{ creationTime: at("09:00"), kind: "video" }]);
  await openFirstItem(app);
  await expect(app.control("textbox", "Caption")).toBeVisible();
  await expect(app.button(/record/i)).toHaveCount(0);
});

test("check 9, locked mode: nothing edits, and five wrong codes block entry for 60 s", async ({
  app,
  page
}) => {
  await startWith(app, photos(1));
  await app.lockWith("2580");
  const [{ id }] = await app.phone.query("SELECT id FROM media_items");
  const controls = () =>
    labelsOf(page.getByRole("main").locator("button, textarea, [role=switch]"));

  await app.visit(`/day/${TODAY}`);
  await expect
    .poll(controls)
    .toEqual(["Back", "Say the day: Today, Thursday 7 January", "Play slideshow", "Photo, 08:00"]);
  await app.visit(`/item/${id}`);
  await expect.poll(controls).toEqual(["Back", "Speak", "Slideshow from here", "Previous", "Next"]);

  await app.visit("/");
  await app.tap("Unlock");
  await app.enterCode("1111".repeat(5));
  await expect(app.text(/Too many tries. Wait (60|5\d) seconds/)).toBeVisible();
  await app.relaunch();
  await page.clock.fastForward(30_000);
  await expect(app.button("2")).toBeDisabled();
  await page.clock.fastForward(30_000);
  await app.enterCode("2580");
  await expect(app.button("Settings")).toBeVisible();
});

test("check 10, map browsing: a pin shows thumbnails, and one opens its detail", async ({
  app
}) => {
  await startWith(
    app,
    photos(2).map((photo) => ({ ...photo, lat: 59.85, lng: 17.63 }))
  );
  await app.tap("Map");
  await app.tap("Place, 2 pictures");
  await expect(app.items()).toHaveCount(2);
  await app.tap("7 January 2027, Photo, 08:01");
  await expect(app.control("heading", "Thursday · 2 of 2")).toBeVisible();
  await app.tap("Show on the map");
  await expect(app.control("heading", "2 pictures")).toBeVisible();
  await app.back();
  await expect(app.byId("today-outline")).toBeVisible();
});

const wordsIn = (text) => text.toLowerCase().match(/\p{L}+/gu) ?? [];
const textsIn = (strings) =>
  typeof strings === "string" ? [strings] : Object.values(strings).flatMap(textsIn);

test("check 11, interface language: every label on every screen is Finnish", async ({
  app,
  page
}) => {
  test.slow();
  const english = textsIn(stringsOf("en"));
  const translated = textsIn(stringsOf("fi")).filter((text) => !english.includes(text));
  const finnish = new Set(wordsIn(`${translated} video s ${Object.values(LANGUAGE_NAMES)}`));
  const isDateWord = (word) =>
    /^((tammi|helmi|maalis|huhti|touko|kesä|heinä|elo|syys|loka|marras|joulu)(kuu(ta)?)?|(maanan|tiis|tors|perjan|lauan|sunnun)tai|keskiviikko)$/.test(
      word
    );

  await tour(app, { language: "fi" }, async (screen) => {
    const labels = await page.locator("main, [role=dialog]").evaluateAll((roots) =>
      roots
        .flatMap((root) => [root, ...root.querySelectorAll("*")])
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .flatMap((element) => [
          element.ariaLabel,
          element.placeholder,
          element.dir && element.innerText
        ])
        .join("\n")
    );
    const captions = await app.phone.query(
      "SELECT DISTINCT caption FROM media_items WHERE caption <> ''"
    );
    const words = wordsIn(
      captions.reduce((text, { caption }) => text.replaceAll(caption, ""), labels)
    );
    expect(words.length, screen).toBeGreaterThan(2);
    expect(
      words.filter((word) => !finnish.has(word) && !isDateWord(word)),
      screen
    ).toEqual([]);
  });
});

test("check 12, library access refused: a banner shows, and the camera still adds items", async ({
  app
}) => {
  await app.start("empty");
  await app.phone.setAccess("library", "refused");
  await app.relaunch();
  await expect(app.page.getByRole("alert")).toContainText("no access to the photo library");
  await expect(app.button("Open system settings")).toBeVisible();

  await app.tap("Yesterday");
  await expect(app.button("Add from library")).toBeDisabled();
  await app.tap("Camera");
  await app.tap("Take photo");
  await expect(app.button("Say the day: Today, Thursday 7 January")).toBeVisible();
  await expect(
    app
      .button(/^Photo, 16:0/)
      .locator("img")
      .last()
  ).toBeVisible();
  expect(await app.phone.announced()).toContain("Saved on today’s date");
});
