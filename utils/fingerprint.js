// Asset ids change on a new phone, and an old id may then name another picture.
// So rows also carry the asset's name, creation second and shape.

export const FINGERPRINT_FIELDS = ["deviceAssetId", "assetName", "assetTime", "assetShape"];

// The sides are sorted because libraries and pickers disagree about rotation.
export function shapeOf({ width, height, durationSec }) {
  const [short, long] = width < height ? [width, height] : [height, width];
  return `${long ?? 0}x${short ?? 0}:${Math.round(durationSec ?? 0)}`;
}

export const fingerprintOf = (asset) => ({
  deviceAssetId: asset.id,
  assetName: asset.filename ?? "",
  assetTime: asset.creationTime ? Math.floor(asset.creationTime / 1000) : null,
  assetShape: shapeOf(asset)
});

/**
 * Whether a row's id still names the same picture. A rename or a corrected date changes one of
 * name and time, never both. A capture that was never read back has only its id to go by.
 */
export const agrees = (row, print) =>
  row.assetName === null ||
  row.assetName === print.assetName ||
  (row.assetTime !== null && row.assetTime === print.assetTime);

/** The same for one picture on any phone. A crop changes the shape, so only undated ones use it. */
export const pictureKey = (print) => `${print.assetTime ?? print.assetShape}/${print.assetName}`;
