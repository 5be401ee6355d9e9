// A day is "YYYY-MM-DD" and a month is "YYYY-MM". Neither has a time zone.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { FIRST_DAY, YEARS_AHEAD } from "../constants/limits";

// Noon exists on every day, also where clocks change at midnight.
export function dateOf(day) {
  const [year, month, date = 1] = day.split("-").map(Number);
  return new Date(year, month - 1, date, 12);
}

const dayOf = (date) => formatISO(date, { representation: "date" });

export const monthOf = (day) => day.slice(0, 7);

export const dayNumber = (day) => Number(day.slice(8));

export const shiftDay = (day, count) => dayOf(addDays(dateOf(day), count));

export const shiftMonth = (month, count) => monthOf(dayOf(addMonths(dateOf(month), count)));

export const daysBetween = (from, to) => differenceInCalendarDays(dateOf(to), dateOf(from));

/** Monday is 0. */
export const weekdayIndex = (day) => (dateOf(day).getDay() + 6) % 7;

export const mondayOf = (day) => shiftDay(day, -weekdayIndex(day));

export const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => shiftDay(first, index));

export const weekCountOf = (month) =>
  Math.ceil((weekdayIndex(month) + getDaysInMonth(dateOf(month))) / 7);

/** Rows of seven, with null where a day belongs to another month. */
export function weeksOf(month) {
  const lead = weekdayIndex(month);
  const days = daysFrom(month, getDaysInMonth(dateOf(month)));
  return Array.from({ length: weekCountOf(month) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => days[week * 7 + weekday - lead] ?? null)
  );
}

export const lastDay = (today) => dayOf(addYears(dateOf(today), YEARS_AHEAD));

export const isDay = (text) =>
  typeof text === "string" && /^\d{4}-\d\d-\d\d$/.test(text) && dayOf(dateOf(text)) === text;

export const isInCalendar = (day, today) => isDay(day) && day >= FIRST_DAY && day <= lastDay(today);
