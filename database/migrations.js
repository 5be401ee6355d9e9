// Step n takes a database from user_version n to n + 1. A released step is never edited.
export const MIGRATIONS = [
  `
  CREATE TABLE media_items (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('photo', 'video')),
    source TEXT NOT NULL CHECK (source = 'auto' OR source = 'camera' OR source = 'library'),
    deviceAssetId TEXT,
    assetName TEXT,
    assetTime INTEGER,
    assetShape TEXT,
    localUri TEXT NOT NULL,
    thumbUri TEXT,
    takenAt TEXT NOT NULL,
    calendarDate TEXT NOT NULL,
    sortTime INTEGER NOT NULL CHECK (sortTime BETWEEN 0 AND 1439),
    shownTime INTEGER NOT NULL CHECK (shownTime BETWEEN 0 AND 1439),
    durationSec REAL,
    lat REAL,
    lng REAL,
    caption TEXT NOT NULL DEFAULT '' CHECK (length(caption) <= 500),
    audioUri TEXT CHECK (audioUri IS NULL OR kind = 'photo'),
    audioDurationSec REAL,
    cancelled INTEGER NOT NULL DEFAULT 0,
    edited INTEGER NOT NULL DEFAULT 0,
    missing INTEGER NOT NULL DEFAULT 0,
    awaitsLibrary INTEGER NOT NULL DEFAULT 0,
    placeTriesLeft INTEGER NOT NULL DEFAULT 3,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX items_in_order ON media_items (calendarDate, sortTime, takenAt, createdAt, id);
  CREATE INDEX items_by_asset ON media_items (deviceAssetId);
  CREATE INDEX items_by_fingerprint ON media_items (assetTime, assetName);
  CREATE INDEX items_with_place ON media_items (takenAt, id, lat, lng, calendarDate)
    WHERE lat IS NOT NULL;
  CREATE INDEX items_awaiting_place ON media_items (placeTriesLeft, takenAt)
    WHERE placeTriesLeft > 0 AND lat IS NULL AND deviceAssetId IS NOT NULL;
  CREATE INDEX items_awaiting_library ON media_items (id) WHERE awaitsLibrary = 1;

  CREATE TABLE exclusions (
    deviceAssetId TEXT UNIQUE,
    assetName TEXT,
    assetTime INTEGER,
    assetShape TEXT,
    removedAt TEXT NOT NULL
  );
  CREATE INDEX exclusions_by_fingerprint ON exclusions (assetTime, assetName);

  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  -- A file is listed here in the transaction that stops using it, and deleted only afterwards.
  CREATE TABLE loose_files (path TEXT NOT NULL, staged INTEGER NOT NULL DEFAULT 0);

  CREATE TRIGGER loosen_removed_files AFTER DELETE ON media_items BEGIN
    INSERT INTO loose_files (path)
      SELECT old.thumbUri WHERE old.thumbUri IS NOT NULL
      UNION ALL SELECT old.audioUri WHERE old.audioUri IS NOT NULL
      UNION ALL SELECT old.localUri WHERE old.localUri GLOB 'media/*';
  END;

  CREATE TRIGGER loosen_replaced_files AFTER UPDATE OF thumbUri, audioUri, localUri ON media_items
  BEGIN
    INSERT INTO loose_files (path)
      SELECT old.thumbUri WHERE old.thumbUri <> ifnull(new.thumbUri, '')
      UNION ALL SELECT old.audioUri WHERE old.audioUri <> ifnull(new.audioUri, '')
      UNION ALL SELECT old.localUri
        WHERE old.localUri <> new.localUri AND old.localUri GLOB 'media/*';
  END;
  `
];
