import { readFileSync } from "node:fs";
import { I18n } from "i18n-js";

export const LANGUAGE_NAMES = {
  en: "English",
  sv: "Svenska",
  fi: "Suomi",
  nb: "Norsk",
  da: "Dansk"
};

export const stringsOf = (language) =>
  JSON.parse(readFileSync(new URL(`../../locales/${language}.json`, import.meta.url)));

const STRINGS = Object.fromEntries(
  Object.keys(LANGUAGE_NAMES).map((code) => [code, stringsOf(code)])
);

/** Works the dev app in a Playwright page as a person would: by role and label. */
export function driverFor(page) {
  const i18n = new I18n(STRINGS);
  const t = (key, values) => i18n.t(key, values);
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const button = (name) => control("button", name);
  const tap = (name) => button(name).click();
  const dialog = page.getByRole("dialog");
  const byId = (testId) => page.getByTestId(testId).filter({ visible: true });
  const opened = () => page.getByRole("main").waitFor();

  const phone = new Proxy(
    {},
    {
      get:
        (_target, name) =>
        (...args) =>
          page.evaluate(([method, values]) => window.phone[method](...values), [name, args])
    }
  );

  async function visit(address) {
    await page.goto(address);
    await opened();
  }

  async function enterCode(code) {
    for (const digit of code) await tap(digit);
  }

  return {
    page,
    phone,
    t,
    control,
    button,
    tap,
    dialog,
    byId,
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    items: () => byId(/^item-/),
    answer: (name) => dialog.getByRole("button", { name, exact: true }).click(),
    back: () => tap(t("common.back")),
    visit,
    enterCode,

    start(name) {
      i18n.locale = "en";
      return visit(`/?start=${name}`);
    },

    async relaunch() {
      await page.reload();
      await opened();
    },

    /** From the home screen, and back to it. */
    async chooseLanguage(language) {
      await tap(t("settings.title"));
      await tap(`${t("settings.language")}, ${LANGUAGE_NAMES[i18n.locale]}`);
      await control("radio", LANGUAGE_NAMES[language]).click();
      i18n.locale = language;
      await tap(t("common.back"));
    },

    async chooseFirstLanguage(language) {
      await control("radio", LANGUAGE_NAMES[language]).click();
      i18n.locale = language;
    },

    /** From the home screen, with no code set yet. */
    async lockWith(code) {
      await tap(t("lock.lock"));
      await enterCode(code + code);
      await control("checkbox", t("lock.understood")).click();
      await tap(t("lock.saveAndLock"));
      await button(t("lock.unlock")).waitFor();
    }
  };
}
