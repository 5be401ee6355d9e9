import { LANGUAGES } from "../../constants/settings";
import { wordingFor } from "../../locales/wording";
import { fitCaption } from "../../utils/items";

const TODAY = "2027-01-07";

const placeholdersIn = (strings) =>
  typeof strings === "string"
    ? strings && (strings.match(/%\{\w+\}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(strings).map(([key, value]) => [key, placeholdersIn(value)])
      );

test.each(Object.keys(LANGUAGES))(
  "%s has the same keys and placeholders as English",
  (language) => {
    const of = (code) => placeholdersIn(jest.requireActual(`../../locales/${code}.json`));
    expect(of(language)).toEqual(of("en"));
  }
);

test.each([
  ["en", "Yesterday, Wednesday 6 January", "X. On Tuesday. In 5 days."],
  ["sv", "I går, onsdag 6 januari", "X. På tisdag. Om 5 dagar."],
  ["fi", "Eilen, keskiviikko 6. tammikuuta", "X. Tiistaina. 5 päivän päästä."],
  ["nb", "I går, onsdag 6. januar", "X. På tirsdag. Om 5 dager."],
  ["da", "I går, onsdag 6. januar", "X. På tirsdag. Om 5 dage."]
])("time is spoken in whole sentences in %s", (language, yesterday, plan) => {
  const wording = wordingFor(language);
  expect(wording.speakDay("2027-01-06", TODAY)).toBe(yesterday);
  expect(wording.speakPlan({ caption: "X", day: "2027-01-12" }, TODAY)).toBe(plan);
});

test("a caption holds 500 code points, and what was typed last gives way", () => {
  expect(fitCaption("", "🎈".repeat(501))).toBe("🎈".repeat(500));
  const almostFull = `${"a".repeat(494)} end`;
  expect(fitCaption(almostFull, `12345${almostFull}`)).toBe(`12${almostFull}`);
});
