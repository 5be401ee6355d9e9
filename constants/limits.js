export const CAPTION_LENGTH = 500;
export const RECORDING_SEC = 120;
export const VIDEO_SEC = 300;
export const THUMBNAIL_PX = 300;
export const LOW_SPACE_BYTES = 200 * 1024 * 1024;

export const FIRST_DAY = "1900-01-01";
export const YEARS_AHEAD = 100;
export const MINUTES_IN_DAY = 1440;

export const CODE_LENGTH = 4;
export const CODE_TRIES = 5;
export const CODE_BLOCK_MS = 60_000;
export const AUTO_LOCK_MS = 5 * 60_000;
