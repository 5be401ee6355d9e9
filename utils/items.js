import { CAPTION_LENGTH, MINUTES_IN_DAY } from "../constants/limits";

/** `localUri` is either a path in the app's folder or a library asset's address. */
export const hasOwnCopy = (item) => item.localUri.startsWith("media/");

export const hasWords = (item) => item.caption.trim() !== "" || item.audioUri !== null;

export const hasSound = (item) => hasWords(item) || item.kind === "video" || item.cancelled === 1;

/** Nobody's work is in such an item: auto-import can make it again. */
export const isUntouched = (item) => item.source === "auto" && !item.edited && !hasWords(item);

export const newItem = ({ id, time, day, minute, now, ...fields }) => ({
  id,
  takenAt: new Date(time).toISOString(),
  calendarDate: day,
  sortTime: minute,
  shownTime: minute,
  createdAt: now,
  updatedAt: now,
  ...fields
});

/** A reordered day runs a minute apart from its earliest minute, or earlier, to end by 23:59. */
export const firstSortTime = (earliest, count) => Math.min(earliest, MINUTES_IN_DAY - count);

export const captionLength = (caption) => [...caption].length;

/** Holds an edit to the limit by shortening what was just put in, never what was there. */
export function fitCaption(before, after) {
  const typed = [...after.replaceAll("\0", "")];
  const excess = typed.length - CAPTION_LENGTH;
  if (excess > 0) {
    const old = [...before];
    let tail = 0;
    while (tail < old.length && old.at(-1 - tail) === typed.at(-1 - tail)) tail++;
    typed.splice(typed.length - tail - excess, excess);
  }
  return typed.join("");
}

export const extensionOf = (name) => /\.([a-z0-9]{1,5})$/i.exec(name ?? "")?.[1].toLowerCase();
