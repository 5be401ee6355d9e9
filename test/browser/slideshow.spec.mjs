import { sized } from "../support/sized.mjs";
import { expect, expectHeard, photos, startWith, swipeLeft, test } from "./fixtures.mjs";

const YESTERDAY_HEARD = [
  "recording",
  "We took the bus back to school.",
  "video",
  "I kicked the ball really high.",
  "We fed the ducks."
];
const HEARD_BY_SLIDE = [1, 2, 4, 5, 5];

async function retellYesterday(app, press) {
  await press("Yesterday");
  await press("Play slideshow");
  for (const [index, count] of HEARD_BY_SLIDE.entries()) {
    await expect(app.text(`${index + 1} / 5`)).toBeVisible();
    await expectHeard(app, YESTERDAY_HEARD.slice(0, count));
    await press("Next");
  }
  await press("Again");
  await expectHeard(app, [...YESTERDAY_HEARD, "recording"]);
}

async function flip(app, ...switches) {
  await app.tap("Settings");
  for (const name of switches) await app.control("switch", name).click();
  await app.back();
}

async function playToday(app) {
  await app.tap("Today");
  await app.page.clock.fastForward(500);
  await app.tap("Play slideshow");
}

test("yesterday can be retold by keyboard alone", async ({ app, page }) => {
  await app.start("demo");
  await retellYesterday(app, async (name) => {
    const isFocused = () => app.button(name).evaluate((control) => control.matches(":focus"));
    for (let tabs = 0; tabs < 60 && !(await isFocused()); tabs++)
      await page.keyboard.press("Shift+Tab");
    await expect(app.button(name)).toBeFocused();
    await page.keyboard.press("Enter");
  });
});

test("yesterday can be retold with every tap doubled, and no picture is skipped", async ({
  app,
  page
}) => {
  await app.start("demo");
  await app.lockWith("2580");
  await retellYesterday(app, async (name) => {
    await page.clock.fastForward(500);
    await app.button(name).dblclick();
  });
});

test("a swipe turns the slide, unless swipes are off while locked", async ({ app }) => {
  await app.start("demo");
  await flip(app, "Swipes");
  await playToday(app);
  await swipeLeft(app.control("img", /pancakes/));
  await expect(app.control("img", /the bus/)).toBeInViewport({ ratio: 1 });
  await expectHeard(app, ["recording", "We took the bus to school."]);

  await app.visit("/");
  await app.lockWith("2580");
  await playToday(app);
  await swipeLeft(app.control("img", /pancakes/));
  await app.page.clock.runFor(1000);
  await expect(app.text("1 / 4")).toBeVisible();
});

test("with sound only on a tap, even a recording waits for the narrator", async ({ app }) => {
  await app.start("demo");
  await flip(app, "Sound only when I tap");
  await playToday(app);
  await app.tap("Next");
  await app.tap("Replay sound");
  await expectHeard(app, ["We took the bus to school."]);
});

test("with auto-speak off, a caption is silent, and the show can start from any picture", async ({
  app
}) => {
  await app.start("demo");
  await flip(app, "Speak captions automatically");
  await app.tap("Today");
  await app.tap(/the bus/);
  await app.tap("Slideshow from here");
  await expect(app.text("2 / 4")).toBeVisible();
  await app.tap("Next");
  await expectHeard(app, ["recording"]);
});

test("auto-advance waits for the sound, a pause and the app's return, but not for a stuck voice", async ({
  app,
  page
}) => {
  await startWith(app, photos(3));
  await app.phone.query("UPDATE media_items SET caption = ?", ["word ".repeat(100)]);
  await app.phone.configure({ isVoiceStuck: true });
  await flip(app, "Advance automatically");
  await playToday(app);
  await expect(app.byId("spoken-word")).toHaveText("word");

  async function expectSlideAfter(seconds, number) {
    for (let step = 0; step < 10; step++) await page.clock.fastForward(seconds * 100);
    await expect(app.text(`${number} / 3`)).toBeVisible();
  }
  await expectSlideAfter(30, 1);
  await expectSlideAfter(70, 2);
  await app.tap("Pause");
  expect(await app.phone.sounding()).toBe(0);
  await expectSlideAfter(600, 2);
  await app.tap("Resume");
  await app.phone.background();
  await expectSlideAfter(600, 2);
  await app.phone.foreground();
  await app.tap("Resume");
  await expectSlideAfter(100, 3);
});

test("under restless tapping one sound plays, it is the visible slide's, and closing silences it", async ({
  app,
  page
}) => {
  test.slow();
  await startWith(
    app,
    photos(200).map((photo, index) => ({ ...photo, kind: index % 7 === 3 ? "video" : "photo" }))
  );
  await app.phone.query("UPDATE media_items SET caption = 'This is slide ' || (sortTime - 479)");
  await playToday(app);
  await expect(app.text("1 / 200")).toBeVisible();

  const rounds = sized(14, 196);
  const mostAtOnce = await page.evaluate(
    async (taps) => {
      let most = 0;
      for (const name of taps) {
        [...document.querySelectorAll(`[aria-label=${name}]`)].at(-1).click();
        await new Promise((resolve) => setTimeout(resolve, 100));
        most = Math.max(most, await window.phone.sounding());
      }
      return most;
    },
    Array(rounds).fill(["Next", "Next", "Previous"]).flat()
  );

  expect(mostAtOnce).toBe(1);
  await expect(app.control("img", new RegExp(`slide ${rounds + 1}$`))).toBeInViewport({ ratio: 1 });
  expect((await app.phone.heard()).at(-1).text).toBe(`This is slide ${rounds + 1}`);
  await app.tap("Replay sound");
  await app.tap("Close");
  expect(await app.phone.sounding()).toBe(0);
});
