// The device's own photos, stored by month, so that a large library needn't be loaded whole.
import { clear, createStore, get, keys, set, setMany } from "idb-keyval";
import { groupBy } from "../../utils/lists";
import { sampleMedia } from "../demo/sampleMedia";
import { measure } from "./measure";
import { state } from "./state";

const monthShelf = createStore("dagsaga-photo-roll", "months");
const originalShelf = createStore("dagsaga-originals", "blobs");
const loadedMonths = new Map();
const loadedOriginals = new Map();
let storedMonths = null;

export const changes = new EventTarget();

const timeOf = (asset) => asset.creationTime ?? asset.modificationTime;

const monthAt = (time) => new Date(time).toISOString().slice(0, 7);

const monthOfId = (id) => id.split("/")[2] ?? "";

function monthOfRoll(month) {
  if (!loadedMonths.has(month)) {
    const toMap = (json = "[]") => new Map(JSON.parse(json).map((asset) => [asset.id, asset]));
    loadedMonths.set(month, get(month, monthShelf).then(toMap));
  }
  return loadedMonths.get(month);
}

async function changeMonths(byMonth, change) {
  const saves = [];
  for (const [month, group] of byMonth) {
    const assets = await monthOfRoll(month);
    for (const entry of group) change(assets, entry);
    saves.push([month, JSON.stringify([...assets.values()])]);
  }
  await setMany(saves, monthShelf);
  storedMonths = null;
  changes.dispatchEvent(new Event("change"));
}

export const eraseAssets = () => Promise.all([clear(monthShelf), clear(originalShelf)]);

export const assetWithId = async (id) => (await monthOfRoll(monthOfId(id))).get(id);

export async function assetsBetween({ from, to }) {
  storedMonths ??= keys(monthShelf);
  const [first, last] = [monthAt(from), monthAt(to - 1)];
  const months = (await storedMonths).filter((month) => month >= first && month <= last);
  return (await Promise.all(months.map(monthOfRoll)))
    .flatMap((assets) => [...assets.values()])
    .filter((asset) => timeOf(asset) >= from && timeOf(asset) < to);
}

/** Oldest first. */
export async function allAssets() {
  const assets = await assetsBetween({ from: Date.UTC(1800, 0), to: Date.UTC(9999, 0) });
  return assets.sort((one, other) => timeOf(one) - timeOf(other));
}

export async function urlOf({ url, originalKey }) {
  if (!originalKey) return url;
  if (!loadedOriginals.has(originalKey)) {
    loadedOriginals.set(originalKey, get(originalKey, originalShelf).then(URL.createObjectURL));
  }
  return loadedOriginals.get(originalKey);
}

async function storeOriginal(url, kind) {
  const originalKey = crypto.randomUUID();
  await set(originalKey, await (await fetch(url)).blob(), originalShelf);
  return { originalKey, ...(await measure(url, kind)) };
}

export async function addAssets(list) {
  const first = state.getState().nextAssetNumber;
  state.setState({ nextAssetNumber: first + list.length });

  const stored = new Map();
  const assets = [];
  for (const [index, { url, scene, kind = "photo", ...given }] of list.entries()) {
    if (url && !stored.has(url)) stored.set(url, await storeOriginal(url, kind));
    const asset = {
      kind,
      filename: `IMG_${first + index}.${kind === "video" ? "mp4" : "jpg"}`,
      ...(stored.get(url) ?? sampleMedia(kind, scene ?? first + index)),
      ...given,
      creationTime: given.creationTime || null,
      modificationTime: given.modificationTime ?? (given.creationTime || Date.now())
    };
    assets.push({ ...asset, id: `ph://${monthAt(timeOf(asset))}/${first + index}` });
  }

  await changeMonths(
    groupBy(assets, (asset) => monthOfId(asset.id)),
    (month, asset) => month.set(asset.id, asset)
  );
  return assets.map((asset) => asset.id);
}

export const deleteAssets = (ids) =>
  changeMonths(groupBy(ids, monthOfId), (month, id) => month.delete(id));
