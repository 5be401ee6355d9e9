import { contentOf, isIos, native, os, temporaryFile } from "./os";

const exifTimeOf = (time) =>
  new Date(time).toLocaleString("sv-SE", { timeZone: os.timeZone }).replaceAll("-", ":");

function pickOf(id, { withIds, exif }) {
  const asset = os.assets.get(id);
  if (asset.inCloud) contentOf(id);
  return {
    uri: temporaryFile(asset.filename.split(".").at(-1), asset),
    type: { photo: "image", video: "video" }[asset.kind] ?? null,
    assetId: withIds ? (isIos ? id.replace("ph://", "") : String(asset.row)) : null,
    fileName: asset.pickedName ?? asset.filename,
    width: asset.width,
    height: asset.height,
    duration: asset.durationSec && asset.durationSec * 1000,
    exif:
      exif && asset.kind === "photo" && asset.creationTime
        ? { DateTimeOriginal: exifTimeOf(asset.creationTime) }
        : null
  };
}

const resultOf = ({ ids, withIds }, exif) =>
  ids.length === 0
    ? { canceled: true, assets: null }
    : { canceled: false, assets: ids.map((id) => pickOf(id, { withIds, exif })) };

// With nothing chosen yet, the picker stays open.
export const launchImageLibraryAsync = native(({ exif }) =>
  os.nextPick ? resultOf(os.nextPick, exif) : new Promise(() => {})
);

export const getPendingResultAsync = native(() => {
  const { pendingPick } = os;
  os.pendingPick = null;
  return pendingPick && resultOf(pendingPick, true);
});
