import { format } from "date-fns/format";
import { da } from "date-fns/locale/da";
import { enGB } from "date-fns/locale/en-GB";
import { fi } from "date-fns/locale/fi";
import { nb } from "date-fns/locale/nb";
import { sv } from "date-fns/locale/sv";
import { dateOf, daysBetween, monthOf, weekdayIndex } from "../utils/days";
import { translate } from "./translate";

const DATE_LOCALES = { sv: () => sv, en: () => enGB, fi: () => fi, nb: () => nb, da: () => da };
const NEAR_DAYS = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

const asSentence = (text) => (/[.!?…]$/.test(text) ? text : `${text}.`);

/** As "1:05". */
export const duration = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, "0")}`;

export function wordingFor(language) {
  const t = (key, values) => translate(language, key, values);
  const options = { locale: DATE_LOCALES[language]() };
  const formatDay = (day, pattern) => format(dateOf(day), pattern, options);

  // `cccc` and `LLLL` are the uninflected forms, which Finnish needs in headings.
  const weekday = (day) => capitalised(formatDay(day, "cccc"));
  const date = (day) => formatDay(day, "PPP");
  const shortDate = (day) => formatDay(day, t("formats.shortDate"));
  const dayAndMonth = (day) => formatDay(day, t("formats.dayAndMonth"));
  const nearDate = (day, today) =>
    (day.slice(0, 4) === today.slice(0, 4) ? dayAndMonth : date)(day);
  const time = (minute) => format(new Date(2000, 0, 1, 0, minute), "p", options);
  const number = (value) => String(value).replace(".", t("formats.decimalMark"));
  const pictures = (count) => t("count.pictures", { count });

  function nearDayName(day, today) {
    const name = NEAR_DAYS[daysBetween(today, day)];
    return name && t(`time.${name}`);
  }

  const timeUntil = (day, today) =>
    nearDayName(day, today) ?? t("time.inDays", { count: daysBetween(today, day) });

  return {
    language,
    t,
    weekday,
    date,
    nearDate,
    nearDayName,
    time,
    timeUntil,
    number,
    pictures,
    shortWeekday: (day) => t(`time.shortWeekday.${weekdayIndex(day)}`),
    month: (month) => capitalised(formatDay(month, "LLLL y")),
    shortMonth: (month) => capitalised(formatDay(month, "LLL")).replace(".", ""),

    range(first, last, today) {
      if (first === last) return nearDate(last, today);
      if (monthOf(first) === monthOf(last)) {
        return `${formatDay(first, t("formats.day"))}–${nearDate(last, today)}`;
      }
      return first.slice(0, 4) === last.slice(0, 4)
        ? `${dayAndMonth(first)} – ${nearDate(last, today)}`
        : `${shortDate(first)} – ${shortDate(last)}`;
    },

    bytes: (count) =>
      count >= 1e9
        ? t("formats.gigabytes", { size: number(Math.round(count / 1e8) / 10) })
        : t("formats.megabytes", { size: Math.ceil(count / 1e6) }),

    /** For a screen reader: "Thursday 7 January 2027, 4 pictures, Today". */
    describeDay: (day, today, count) =>
      [
        `${weekday(day)} ${date(day)}`,
        pictures(count),
        day === today && t("time.today"),
        day > today && t("time.coming")
      ]
        .filter(Boolean)
        .join(", "),

    describePin: (count) => `${t("map.place")}, ${pictures(count)}`,

    describeItem: (item) =>
      [
        t(`item.${item.kind}`),
        time(item.shownTime),
        item.cancelled && t("item.cancelled"),
        item.audioUri && t("item.hasRecording"),
        item.caption.trim()
      ]
        .filter(Boolean)
        .join(", "),

    /** "Yesterday, Wednesday 6 January" */
    speakDay(day, today) {
      const name = nearDayName(day, today);
      const whole = `${formatDay(day, "cccc")} ${nearDate(day, today)}`;
      return name ? `${name}, ${whole}` : capitalised(whole);
    },

    /** "Dentist. On Tuesday. In 5 days." */
    speakPlan: ({ caption, cancelled, day }, today) =>
      [
        caption.trim(),
        t(`time.onWeekday.${weekdayIndex(day)}`),
        cancelled ? t("item.cancelled") : timeUntil(day, today)
      ]
        .filter(Boolean)
        .map(asSentence)
        .join(" ")
  };
}
