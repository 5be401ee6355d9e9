import { extensionOf } from "../../utils/items";
import { placeOf } from "../../utils/places";
import { chooseAssets } from "./chooseAssets";
import { addAssets, assetsBetween, assetWithId, changes, urlOf } from "./photoRoll";
import { session, state } from "./state";

function isPermitted(asset) {
  const { access, sharedAssetIds } = state.getState();
  return (
    access.library === "granted" ||
    (access.library === "limited" && sharedAssetIds.includes(asset.id))
  );
}

// A listing tells neither where a file is nor where it was taken.
const metadataOf = ({ url, originalKey, lat, lng, inCloud, ...metadata }) => metadata;

async function permittedAsset(id) {
  const asset = await assetWithId(id);
  return asset && isPermitted(asset) ? asset : null;
}

async function find(id) {
  const asset = await permittedAsset(id);
  if (!asset) return null;
  if (asset.neverAnswers) await new Promise(() => {});
  const isOutOfReach = asset.inCloud && !state.getState().isOnline;
  return { ...metadataOf(asset), uri: isOutOfReach ? "data:,in-the-cloud" : await urlOf(asset) };
}

async function readPlace(id) {
  const asset = await permittedAsset(id);
  if (!asset) throw new Error("Asset not found");
  return placeOf({ latitude: asset.lat, longitude: asset.lng });
}

const share = (ids) =>
  state.setState(({ sharedAssetIds }) => ({ sharedAssetIds: [...sharedAssetIds, ...ids] }));

async function save(url, kind) {
  if (!["granted", "limited"].includes(state.getState().access.library))
    throw new Error("Not permitted");
  const ids = await addAssets([{ url, kind, creationTime: Date.now() }]);
  share(ids);
  return ids[0];
}

export async function temporaryCopy(asset) {
  const url = await urlOf(asset);
  const blob = await (await fetch(url)).blob();
  const extension = blob.type.includes("svg") ? "svg" : (extensionOf(asset.filename) ?? "bin");
  return { uri: URL.createObjectURL(blob), extension };
}

function watch(onChange) {
  // A phone tells an app in the background nothing.
  const listener = () => session.getState().isInForeground && onChange();
  changes.addEventListener("change", listener);
  return () => changes.removeEventListener("change", listener);
}

export const library = {
  list: async (window) => (await assetsBetween(window)).filter(isPermitted).map(metadataOf),
  find,
  placeOf: readPlace,
  isScreenshot: async ({ filename }) => /^screenshot/i.test(filename),
  isInCloud: async (id) => (await assetWithId(id))?.inCloud === true,
  save,
  copyOut: async ({ id }) => temporaryCopy(await permittedAsset(id)),
  videoFileOf: async (id) => (await find(id)).uri,
  chooseMore: async () => share((await chooseAssets()).ids),
  watch
};
