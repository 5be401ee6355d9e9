// A window is `{ from, to }` in milliseconds, whole seconds, with `to` left out.
// Months are cut in UTC: each asset's own local day decides whether it is after the start date.
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { monthOf, shiftMonth } from "../../utils/days";

const END_OF_TIME = Date.UTC(9999, 0);

const utcMonthOf = (time) => monthOf(new Date(time).toISOString());

/** No zone's midnight comes earlier than this. */
const earliestOn = (day) => Date.parse(day) - millisecondsInDay;

/** Holds the whole of a day, in any zone. */
export const windowAround = (day) => ({
  from: earliestOn(day),
  to: Date.parse(day) + 2 * millisecondsInDay
});

export const monthWindow = (month) => ({
  from: Date.parse(`${month}-01`),
  to: Date.parse(`${shiftMonth(month, 1)}-01`)
});

/** From an hour before the last scan, but within this month, so that it is always quick. */
export function recentWindow({ startDate, lastScanAt }, now) {
  const sinceLastScan = Math.min(lastScanAt ?? 0, now) - millisecondsInHour;
  const from = Math.max(earliestOn(startDate), sinceLastScan, monthWindow(utcMonthOf(now)).from);
  return { from: Math.floor(from / 1000) * 1000, to: END_OF_TIME };
}

/**
 * Every month back to the start date, newest first, and then the `linked` ones from before it,
 * whose pictures were added by hand. The first has no end: clocks can be wrong.
 */
export function catchUpWindows({ startDate }, now, linked) {
  const oldest = utcMonthOf(Math.min(earliestOn(startDate), now));
  const months = [];
  for (let month = utcMonthOf(now); month >= oldest; month = shiftMonth(month, -1)) {
    months.push(month);
  }
  months.push(...linked.filter((month) => month < oldest));
  const windows = months.map((month, index) => ({
    ...monthWindow(month),
    hasNoItems: index > 0 && !linked.includes(month)
  }));
  windows[0].to = END_OF_TIME;
  return windows;
}
