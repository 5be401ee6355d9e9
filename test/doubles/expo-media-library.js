import { addAsset, contentOf, isIos, isPermitted, listen, native, os, permissionCalls } from "./os";

export const MediaType = { IMAGE: "image", VIDEO: "video", AUDIO: "audio" };
export const MediaSubtype = { SCREENSHOT: "screenshot" };
export const AssetField = {
  CREATION_TIME: "creationTime",
  MODIFICATION_TIME: "modificationTime",
  MEDIA_TYPE: "mediaType"
};

const metadataOf = (asset) => ({
  id: asset.id,
  filename: asset.savedAs ?? asset.filename,
  mediaType: asset.kind === "photo" ? MediaType.IMAGE : asset.kind,
  width: asset.width,
  height: asset.height,
  duration: asset.durationSec && asset.durationSec * 1000,
  creationTime: asset.creationTime,
  modificationTime: asset.modificationTime - (isIos ? 0 : asset.modificationTime % 1000)
});

export class Query {
  conditions = [];

  where(field, holds) {
    this.conditions.push((row) => row[field] !== null && holds(row[field]));
    return this;
  }

  compare(field, bound, holds) {
    if (!Number.isInteger(bound)) throw new TypeError("A bound must be an integer");
    return this.where(field, holds);
  }

  within = (field, values) => this.where(field, (value) => values.includes(value));
  gte = (field, bound) => this.compare(field, bound, (value) => value >= bound);
  lt = (field, bound) => this.compare(field, bound, (value) => value < bound);

  exeForMetadata = native(() => {
    os.events.emit("listing");
    const rows = [...os.assets.values()].filter(isPermitted).map(metadataOf);
    return rows.filter((row) => this.conditions.every((holds) => holds(row)));
  });
}

const getter = (id, read) =>
  native(() => {
    const asset = os.assets.get(id);
    if (!asset || !isPermitted(asset)) throw new Error("Asset not found");
    return asset.neverAnswers ? new Promise(() => {}) : read(asset, metadataOf(asset));
  });

function unavailable() {
  throw new Error("Not available");
}

export const locationOf = ({ lat, lng }) =>
  lat === undefined ? null : { latitude: lat, longitude: lng };

export class Asset {
  static create = native((uri) => {
    if (isIos && !["granted", "limited"].includes(os.access.library)) unavailable();
    const kind = /\.(mov|mp4)$/.test(uri) ? "video" : "photo";
    const id = addAsset({
      ...contentOf(uri),
      kind,
      savedAs: uri.split("/").at(-1),
      creationTime: Date.now()
    });
    os.sharedIds.push(id);
    os.events.emit("library");
    // Android 10 names the volume.
    return new Asset(id.replace("/external/", "/external_primary/"));
  });

  constructor(id) {
    const iosGetter = (read) => (isIos ? getter(id, read) : unavailable);
    Object.assign(this, {
      id,
      getFilename: getter(id, (_asset, { filename }) => filename),
      getCreationTime: getter(id, (asset) => asset.creationTime),
      getMediaType: getter(id, (_asset, { mediaType }) => mediaType),
      getDuration: getter(id, (_asset, { duration }) => duration),
      getShape: getter(id, ({ width, height }) => ({ width, height })),
      getUri: getter(id, (asset) => asset.fileUri ?? id),
      getLocation: getter(id, (asset) => {
        if (asset.hasUnreadablePlace) throw new Error("The file can't be opened");
        return !isIos && (asset.kind === "video" || asset.isRedacted) ? null : locationOf(asset);
      }),
      getIsInCloud: iosGetter((asset) => asset.inCloud === true),
      getMediaSubtypes: iosGetter(({ filename }) =>
        filename.startsWith("Screenshot") ? [MediaSubtype.SCREENSHOT] : []
      )
    });
  }
}

const { get, request } = permissionCalls("library");
// Android answers "none" when audio is asked for, since the app doesn't declare it.
const withKinds =
  (call) =>
  async (_writeOnly, kinds = ["audio"]) =>
    !isIos && kinds.includes("audio") ? { granted: false, status: "denied" } : call();

export const getPermissionsAsync = withKinds(get);
export const requestPermissionsAsync = withKinds(request);
export const presentPermissionsPicker = native(() => os.sharedIds.push(...os.nextPick.ids));
export const addListener = (listener) => listen(os.events, "library", listener);

export {
  unavailable as getAssetsAsync,
  unavailable as getAssetInfoAsync,
  unavailable as saveToLibraryAsync
};
