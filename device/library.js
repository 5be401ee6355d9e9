// There is no way to delete here, so removing an item can't touch the library.
import { File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import {
  addListener,
  Asset,
  AssetField,
  MediaSubtype,
  MediaType,
  presentPermissionsPicker,
  Query
} from "expo-media-library";
import { getAssetInfoAsync } from "expo-media-library/legacy";
import { Platform } from "react-native";
import { ignore } from "../utils/async";
import { extensionOf } from "../utils/items";
import { placeOf } from "../utils/places";
import { canonicalAssetId, rowNumberOf } from "./assetId";

const SETTLE_MS = 1000;

function assetFrom({ id, mediaType, duration, creationTime, ...metadata }) {
  const kind = mediaType === MediaType.VIDEO ? "video" : "photo";
  return {
    id: canonicalAssetId(id, kind),
    kind,
    filename: metadata.filename,
    width: metadata.width,
    height: metadata.height,
    durationSec: kind === "video" && duration ? duration / 1000 : null,
    creationTime: creationTime || null,
    modificationTime: metadata.modificationTime
  };
}

// One unpaged read: rows shift between pages when the library changes.
const query = (field, { from, to }) =>
  new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .gte(field, from)
    .lt(field, to)
    .exeForMetadata();

/** The assets taken in the window, and the undated ones that were changed in it. */
async function list(window) {
  const taken = await query(AssetField.CREATION_TIME, window);
  const changed = await query(AssetField.MODIFICATION_TIME, window);
  return [
    ...taken.filter((asset) => asset.creationTime),
    ...changed.filter((asset) => !asset.creationTime)
  ].map(assetFrom);
}

/** Null when it is deleted or not permitted. None of these getters downloads from iCloud. */
async function find(id) {
  try {
    // A new Asset each time, since iOS remembers a look-up that once succeeded.
    const asset = new Asset(id);
    const filename = await asset.getFilename();
    const [mediaType, creationTime, duration, shape] = await Promise.all([
      asset.getMediaType(),
      asset.getCreationTime(),
      asset.getDuration(),
      asset.getShape()
    ]);
    return { ...assetFrom({ id, filename, mediaType, creationTime, duration, ...shape }), uri: id };
  } catch {
    return null;
  }
}

async function readPlace(id, kind) {
  if (Platform.OS === "ios") return placeOf(await new Asset(id).getLocation());
  if (kind === "video") return null;
  // The old call asks Android for the unredacted file, which the new one may not get.
  return (
    placeOf(await new Asset(id).getLocation()) ??
    placeOf((await getAssetInfoAsync(rowNumberOf(id)).catch(ignore))?.location)
  );
}

async function isScreenshot({ id, filename }) {
  if (Platform.OS !== "ios") return /^screenshot/i.test(filename ?? "");
  const subtypes = await new Asset(id).getMediaSubtypes().catch(() => []);
  return subtypes.includes(MediaSubtype.SCREENSHOT);
}

/** A temporary copy of the original. Only the legacy call reads `ph://`. */
async function copyOut({ id, filename }) {
  const extension = extensionOf(filename) ?? "mp4";
  const file = new File(Paths.cache, `original.${extension}`);
  if (file.exists) file.delete();
  await copyAsync({ from: id, to: file.uri });
  return { uri: file.uri, extension };
}

function watch(onChange) {
  let timer;
  const subscription = addListener(() => {
    clearTimeout(timer);
    timer = setTimeout(onChange, SETTLE_MS);
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export const library = {
  list,
  find,
  placeOf: readPlace,
  isScreenshot,
  isInCloud: async (id) => Platform.OS === "ios" && new Asset(id).getIsInCloud().catch(() => false),
  save: async (uri, kind) => canonicalAssetId((await Asset.create(uri)).id, kind),
  copyOut,
  // The player refuses slow motion by its id, but takes the file that this makes.
  videoFileOf: (id) => new Asset(id).getUri(),
  chooseMore: () => presentPermissionsPicker(["photo", "video"]).catch(ignore),
  watch
};
