// A walk through every screen and dialog. `stop(name)` is awaited at each, for a screenshot or a check.

/** The walk's "now": the demo is laid out around it. */
export const NOW = new Date("2027-01-07T16:00:00+01:00");
export const TIME_ZONE = "Europe/Stockholm";

const starting = (text) => new RegExp(`^${text}`);

async function firstRun(app, language, stop) {
  const { t, tap } = app;
  await app.start("new");
  await app.chooseFirstLanguage(language);
  await stop("first-run-language");
  await tap(t("common.continue"));
  await app.text(t("firstRun.accessTitle")).waitFor();
  await stop("first-run-access");
  await tap(t("common.continue"));
  await app.text(t("firstRun.startTitle")).waitFor();
  await stop("first-run-start-date");
  await tap(t("firstRun.finish"));
  await app.byId("today-outline").waitFor();
  await stop("month-empty");

  await tap(t("map.title"));
  await app.text(t("map.empty")).waitFor();
  await stop("map-empty");
  await app.back();
  await tap(t("time.coming"));
  await app.text(t("coming.empty")).waitFor();
  await stop("coming-empty");
  await app.back();

  await app.phone.setAccess("library", "refused");
  await app.phone.setAccess("camera", "refused");
  await app.phone.foreground();
  await app.text(t("access.refused")).waitFor();
  await stop("month-refused");
  await tap(t("time.today"));
  await app.text(t("day.empty")).waitFor();
  await stop("day-empty");
  await tap(t("camera.title"));
  await app.text(t("camera.refused")).waitFor();
  await stop("camera-refused");
}

async function browsing(app, stop) {
  const { t, tap, page } = app;
  const chooseView = (view) => page.getByLabel(t(`calendar.${view}`), { exact: true }).click();

  await stop("month");
  await chooseView("week");
  await app.items().first().waitFor();
  await stop("week");
  await chooseView("month");
  await tap(new RegExp(t("calendar.chooseMonth")));
  await visitDialog(app, stop, "month-jump");

  await tap(t("time.coming"));
  await app.byId("dot").first().waitFor();
  await stop("coming");
  await app.back();

  await tap(t("map.title"));
  await app.byId("pin").first().waitFor();
  await stop("map");
  await app.byId("pin").first().click();
  await app.items().first().waitFor();
  await stop("map-strip");
  await app.back();

  await tap(t("time.today"));
  await app.items().first().waitFor();
  await stop("day");
  await tap(t("day.play"));
  await tap(t("common.next"));
  await app.control("img", /08.15/).waitFor();
  await stop("slideshow");
  for (let step = 0; step < 3; step++) await tap(t("common.next"));
  await app.button(t("slideshow.again")).waitFor();
  await stop("slideshow-end");
  await tap(t("common.close"));
  await app.items().first().click();
  await app.button(t("item.playFromHere")).waitFor();
  await stop("item");
  await app.back();
  await app.back();
}

/** The content of `dialog` mounts at opacity 0. Its contrast ratios are valid only at opacity 1. */
const waitForFadeIn = (dialog) =>
  dialog.locator('[style*="opacity: 1"]').getByRole("heading").waitFor();

async function visitDialog(app, onScreen, screenName) {
  await waitForFadeIn(app.dialog);
  await onScreen(screenName);
  await app.answer(app.t("common.cancel"));
  await app.dialog.waitFor({ state: "detached" });
}

async function editing(app, stop) {
  const { t, tap, phone } = app;
  await tap(t("time.today"));
  await app.items().first().click();
  await tap(t("remove.fromCalendar"));
  await visitDialog(app, stop, "item-remove");
  await tap(t("item.copy"));
  await tap(starting(t("when.date")));
  await visitDialog(app, stop, "item-copy");
  for (let step = 0; step < 3; step++) await tap(t("common.next"));
  await tap(t("voice.record"));
  await app.button(t("voice.stopRecording")).waitFor();
  await stop("item-recording");
  await app.back();

  await tap(t("camera.title"));
  await app.button(t("camera.take.photo")).click({ trial: true });
  await stop("camera");
  await app.back();

  await phone.setNextPick((await phone.listAssets()).slice(0, 4).map((asset) => asset.id));
  await tap(t("add.fromLibrary"));
  await visitDialog(app, stop, "add");

  for (const tool of ["reorder", "send", "remove"]) {
    await tap(t(`${tool}.short`));
    await app.control("heading", t(`${tool}.title`)).waitFor();
    await app.items().first().waitFor();
    await stop(tool);
    await app.back();
  }
  await app.back();
}

async function settings(app, stop) {
  const { t, tap, phone } = app;
  await tap(t("settings.title"));
  await app.control("heading", t("settings.title")).waitFor();
  await stop("settings");
  await tap(starting(t("settings.weekdayColors")));
  await visitDialog(app, stop, "settings-choice");

  // The locked part of the walk taps faster than a hand would.
  for (let step = 0; step < 2; step++)
    await tap(`${t("common.less")}: ${t("settings.tapPauseSec")}`);

  await tap(t("backup.make"));
  await app.text(t("backup.never")).waitFor({ state: "detached" });
  await app.dialog.waitFor({ state: "detached" });
  await stop("settings-backup");
  await phone.setNextDocument((await phone.sharedFiles())[0].url);
  await tap(t("backup.restore"));
  await app.button(t("transfer.accept")).waitFor();
  await visitDialog(app, stop, "restore");
  await app.back();
}

async function locking(app, stop) {
  const { t, tap } = app;
  await tap(t("lock.lock"));
  await app.enterCode("25");
  await stop("code");
  await app.enterCode("802580");
  await app.control("checkbox", t("lock.understood")).click();
  await stop("code-warning");
  await tap(t("lock.saveAndLock"));
  await tap(t("lock.unlock"));
  await app.enterCode("1111");
  await app.text(t("lock.wrong")).waitFor();
  await stop("unlock");
  await app.back();
}

const waitForImages = (page) =>
  page.waitForFunction(() => [...document.images].every((image) => image.complete));

export async function tour(app, { language, textScale = 1 }, onStop) {
  async function stop(name) {
    await app.phone.configure({ textScale });
    await app.page.mouse.move(0, 0);
    await waitForImages(app.page);
    await onStop(name);
  }

  await firstRun(app, language, stop);
  await app.start("demo");
  await app.chooseLanguage(language);
  await browsing(app, stop);
  await editing(app, stop);
  await settings(app, stop);
  await locking(app, stop);
  await browsing(app, (name) => stop(`${name}-locked`));
}
