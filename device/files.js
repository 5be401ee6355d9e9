import { Directory, File, FileMode, Paths } from "expo-file-system";
import { getFreeDiskStorageAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";

// Worked out each time: iOS moves the folder when the app is updated.
const uriOf = (path) => Paths.join(Paths.document, path);

function fileWithFolder(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function sizeOf(uri) {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

async function discard(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function freeBytes() {
  // Only the legacy call counts the space that iOS would clear for us.
  const free =
    Platform.OS === "ios"
      ? await getFreeDiskStorageAsync().catch(() => null)
      : Paths.availableDiskSpace;
  return free ?? null;
}

async function openReader(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close()
  };
}

async function openWriter(uri) {
  const file = fileWithFolder(uri);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.Truncate);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

/** The last shared file stays until the next, since its receiver may read it long after. */
async function outboxUri(name) {
  const outbox = new Directory(Paths.cache, "outbox");
  if (outbox.exists) outbox.delete();
  return new File(outbox, name).uri;
}

export const files = {
  uriOf,
  moveIn: async (uri, path) => new File(uri).move(fileWithFolder(uriOf(path))),
  copyIn: async (uri, path) => new File(uri).copy(fileWithFolder(uriOf(path))),
  sizeOf,
  discard,
  freeBytes,
  usedBytes: async () => Paths.document.size ?? 0,
  openReader,
  openWriter,
  outboxUri
};
