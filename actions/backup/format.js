// The backup file, version 1. docs/backup-format.md describes it.
import * as v from "valibot";
import { CAPTION_LENGTH, FIRST_DAY, MINUTES_IN_DAY } from "../../constants/limits";
import { LANGUAGES, SETTING_RANGES } from "../../constants/settings";
import { WEEKDAY_COLORS } from "../../constants/weekdayColors";
import { isDay } from "../../utils/days";
import { captionLength } from "../../utils/items";

export const MANIFEST = "dagsaga.json";
export const FORMAT = "dagsaga";
export const VERSION = 1;
export const PAGE_ROWS = 1000;
export const SCREEN_COPY_PX = 1600;

// The first two are those of a zip without the zip64 extension.
export const MAX_BYTES = 4_000_000_000;
export const MAX_FILES = 65_000;
export const MAX_PAGES = 1000;
export const MAX_PAGE_BYTES = 8_000_000;

export const pageName = (table, index) => `${table}/${index + 1}.json`;

const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min, max) => v.pipe(between(min, max), v.integer());
const ranged = (name) => between(SETTING_RANGES[name].min, SETTING_RANGES[name].max);
const shortText = v.pipe(v.string(), v.maxLength(1000));
const day = v.pipe(v.string(), v.check(isDay), v.minValue(FIRST_DAY));
const instant = v.pipe(v.string(), v.isoTimestamp());
const minute = whole(0, MINUTES_IN_DAY - 1);
const flag = v.picklist([0, 1]);
const seconds = v.nullable(between(0, 1e6));
const fileIn = (folder) =>
  v.pipe(v.string(), v.regex(new RegExp(`^${folder}/[\\w-]{1,64}\\.[a-z0-9]{1,5}$`)));

const fingerprint = {
  deviceAssetId: v.nullish(shortText, null),
  assetName: v.nullable(shortText),
  assetTime: v.nullable(whole(-6e10, 2.5e11)),
  assetShape: v.nullable(shortText)
};

const item = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  kind: v.picklist(["photo", "video"]),
  source: v.picklist(["auto", "camera", "library"]),
  ...fingerprint,
  localUri: v.union([v.literal(""), fileIn("media")]),
  takenAt: instant,
  calendarDate: day,
  sortTime: minute,
  shownTime: minute,
  durationSec: seconds,
  lat: v.nullish(between(-90, 90), null),
  lng: v.nullish(between(-180, 180), null),
  caption: v.pipe(
    v.string(),
    v.check((text) => captionLength(text) <= CAPTION_LENGTH)
  ),
  audioUri: v.nullable(fileIn("audio")),
  audioDurationSec: seconds,
  cancelled: flag,
  edited: flag,
  createdAt: instant,
  updatedAt: instant
});

const exclusion = v.object({ ...fingerprint, removedAt: instant });

// No lock setting may ever be added here.
const settings = v.object({
  language: v.picklist(Object.keys(LANGUAGES)),
  defaultView: v.picklist(["month", "week"]),
  weekdayColors: v.picklist(Object.keys(WEEKDAY_COLORS)),
  autoImport: v.boolean(),
  includeScreenshots: v.boolean(),
  startDate: day,
  autoSpeak: v.boolean(),
  soundOnTapOnly: v.boolean(),
  autoAdvance: v.boolean(),
  advanceSec: ranged("advanceSec"),
  speechRate: ranged("speechRate"),
  voiceId: v.nullable(shortText),
  tapPauseSec: ranged("tapPauseSec"),
  swipes: v.boolean()
});

const isCoherent = (row) =>
  (row.kind === "photo" || row.audioUri === null) && (row.lat === null) === (row.lng === null);

const page = (row) => v.pipe(v.array(row), v.maxLength(PAGE_ROWS));

export const SCHEMAS = {
  header: v.object({ format: v.literal(FORMAT), version: v.number() }),
  manifest: v.object({
    version: v.literal(VERSION),
    kind: v.picklist(["backup", "day"]),
    day,
    pages: v.object({ items: whole(0, Infinity), exclusions: whole(0, Infinity) }),
    settings: v.optional(settings)
  }),
  items: page(v.pipe(item, v.check(isCoherent))),
  exclusions: page(exclusion)
};

export const FIELDS = {
  item: Object.keys(item.entries),
  exclusion: Object.keys(exclusion.entries),
  settings: Object.keys(settings.entries)
};
