import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { isDay } from "../utils/days";
import { extensionOf } from "../utils/items";
import { canonicalAssetId } from "./assetId";

/** EXIF writes a wall clock with no zone, as "2026:05:12 19:30:05". */
function exifTimeOf(exif) {
  const parts = /^(\d{4}):(\d\d):(\d\d) ([01]\d|2[0-3]):([0-5]\d):(\d\d)/.exec(
    exif?.DateTimeOriginal
  );
  const day = parts?.slice(1, 4).join("-");
  if (!isDay(day)) return null;
  const [hour, minute, second] = parts.slice(4).map(Number);
  return { day, minute: hour * 60 + minute, second };
}

function pickFrom({ uri, type, assetId, fileName, width, height, duration, exif }) {
  const kind = type === "video" ? "video" : "photo";
  return {
    uri,
    extension: extensionOf(uri) ?? (kind === "video" ? "mp4" : "jpg"),
    kind,
    assetId: assetId ? canonicalAssetId(assetId, kind) : null,
    filename: fileName ?? null,
    width,
    height,
    durationSec: duration ? duration / 1000 : null,
    exifTime: exifTimeOf(exif)
  };
}

function selectionFrom(result) {
  if (result?.code) throw new Error(result.code);
  const chosen = result?.assets ?? [];
  const picks = chosen.filter((asset) => asset.type).map(pickFrom);
  return { picks, skipped: chosen.length - picks.length };
}

/** Each pick's `uri` is a temporary copy. */
export const picker = {
  pick: async () =>
    selectionFrom(
      await launchImageLibraryAsync({
        mediaTypes: ["images", "videos"],
        allowsMultipleSelection: true,
        orderedSelection: true,
        exif: true,
        shouldDownloadFromNetwork: true
      })
    ),

  interruptedPick: async () => selectionFrom(await getPendingResultAsync())
};
