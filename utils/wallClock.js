import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

function createReader(timeZone) {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric"
  });

  function exactOffset(time) {
    const [month, day, year, hour, minute] = formatter.format(time).match(/\d+/g).map(Number);
    const wholeMinute = Math.floor(time / millisecondsInMinute) * millisecondsInMinute;
    return Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute;
  }

  const dayOffsets = new Map();
  function offsetAtStartOf(day) {
    if (!dayOffsets.has(day)) dayOffsets.set(day, exactOffset(day * millisecondsInDay));
    return dayOffsets.get(day);
  }

  return (time) => {
    // Intl is slow, so it is asked about single pictures only on days when the clocks change.
    const day = Math.floor(time / millisecondsInDay);
    const isSteady = offsetAtStartOf(day) === offsetAtStartOf(day + 1);
    const wall = new Date(time + (isSteady ? offsetAtStartOf(day) : exactOffset(time)));
    return {
      day: wall.toISOString().slice(0, 10),
      minute: wall.getUTCHours() * 60 + wall.getUTCMinutes()
    };
  };
}

const readers = new Map();

/**
 * Gives a function from an instant to its `{ day, minute }` in the zone.
 * Date's own zone won't do: Hermes keeps the old one after travel.
 */
export function wallClockIn(timeZone) {
  if (!readers.has(timeZone)) readers.set(timeZone, createReader(timeZone));
  return readers.get(timeZone);
}
