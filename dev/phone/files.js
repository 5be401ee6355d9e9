import { clear, createStore, del, entries, set } from "idb-keyval";
import { extensionOf } from "../../utils/items";
import { state } from "./state";

// An address that fails as a picture without a network error in the console.
const ABSENT = "data:,";
const OUTBOX = "outbox/";
// A browser tells other types from their bytes.
const TYPES = { svg: "image/svg+xml", zip: "application/zip" };

const shelf = createStore("dagsaga-files", "files");
const blobs = new Map();
const uris = new Map();
const paths = new Map();

export async function loadFiles() {
  for (const [path, blob] of await entries(shelf)) blobs.set(path, blob);
}

export const eraseFiles = () => clear(shelf);

export function requireSpace(bytes) {
  const { freeBytes } = state.getState();
  if (freeBytes !== null && bytes > freeBytes) throw new Error("No space left on device");
}

function uriOf(path) {
  if (!blobs.has(path)) return ABSENT + path;
  if (!uris.has(path)) {
    uris.set(path, URL.createObjectURL(blobs.get(path)));
    paths.set(uris.get(path), path);
  }
  return uris.get(path);
}

export const pathOf = (uri) => (uri.startsWith(ABSENT) ? uri.slice(ABSENT.length) : paths.get(uri));

/** Addresses that have no path are the phone's temporary files. */
export async function blobOf(uri) {
  const path = pathOf(uri);
  if (path === undefined) return (await fetch(uri)).blob();
  if (!blobs.has(path)) throw new Error("No such file");
  return blobs.get(path);
}

async function store(path, blob) {
  requireSpace(blob.size);
  if (!path.startsWith(OUTBOX)) await set(path, blob, shelf);
  blobs.set(path, blob);
  uris.delete(path);
}

async function discard(uri) {
  const path = pathOf(uri) ?? "";
  blobs.delete(path);
  uris.delete(path);
  paths.set(uri, path);
  if (path) await del(path, shelf);
  else URL.revokeObjectURL(uri);
}

const copyIn = async (uri, path) => store(path, await blobOf(uri));

async function openReader(uri) {
  const blob = await blobOf(uri);
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => {}
  };
}

async function openWriter(uri) {
  const path = pathOf(uri);
  const parts = [];
  return {
    async write(bytes) {
      requireSpace(bytes.length);
      parts.push(new Blob([bytes]));
    },
    close: () => store(path, new Blob(parts, { type: TYPES[extensionOf(path)] }))
  };
}

async function usedBytes() {
  const { usageDetails } = await navigator.storage.estimate();
  const own = [...blobs].filter(([path]) => !path.startsWith(OUTBOX));
  return own.reduce((sum, [, blob]) => sum + blob.size, usageDetails?.fileSystem ?? 0);
}

export const files = {
  uriOf,
  copyIn,
  moveIn: (uri, path) => copyIn(uri, path).then(() => discard(uri)),
  sizeOf: (uri) =>
    blobOf(uri).then(
      (blob) => blob.size,
      () => null
    ),
  discard,
  freeBytes: async () => state.getState().freeBytes,
  usedBytes,
  openReader,
  openWriter,
  outboxUri: async (name) => ABSENT + OUTBOX + name
};
