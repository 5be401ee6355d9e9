import { getCalendars, getLocales } from "expo-localization";
import { LANGUAGES } from "../constants/settings";
import { languageOfTag } from "../utils/voices";

export const locale = {
  language: () =>
    getLocales()
      .map(({ languageTag }) => languageOfTag(languageTag))
      .find((language) => language in LANGUAGES) ?? "en",

  timeZone: () => getCalendars()[0].timeZone ?? undefined
};
