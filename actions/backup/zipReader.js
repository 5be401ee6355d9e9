// fflate's streaming reader finds an entry's end by looking for a signature, which a gigabyte of
// photos will hold by chance, and it checks no CRC. So entries are found through the directory.
import { Inflate, strFromU8, ZipPassThrough } from "fflate";
import { ignore } from "../../utils/async";
import { Refusal } from "../../utils/Refusal";
import { MAX_BYTES, MAX_FILES } from "./format";

const END_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
const END_BYTES = 22;
const ENTRY_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = MAX_FILES * 400;
const STORED = 0;
const STORED_CHUNK_BYTES = 512 * 1024;
// Small, because deflated data can grow a thousandfold before its size is checked.
const DEFLATED_CHUNK_BYTES = 16 * 1024;

const damaged = () => new Refusal("fileDamaged");

export const leavesItsFolder = (name) => /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i.test(name);

async function viewOf(input, offset, length) {
  if (offset + length > input.size) throw damaged();
  const bytes = await input.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function findDirectory(input) {
  const tailBytes = Math.min(input.size, END_BYTES + MAX_COMMENT_BYTES);
  const tail = await viewOf(input, input.size - tailBytes, tailBytes);
  for (let at = tailBytes - END_BYTES; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END_SIGNATURE) continue;
    return {
      count: tail.getUint16(at + 10, true),
      length: tail.getUint32(at + 12, true),
      offset: tail.getUint32(at + 16, true)
    };
  }
  const beginsAsZip = strFromU8(await input.read(0, 2)) === "PK";
  throw new Refusal(beginsAsZip ? "fileCutShort" : "fileNotOurs");
}

/** A Map from each name to its entry. */
export async function readEntries(input) {
  const { count, length, offset } = await findDirectory(input);
  if (count > MAX_FILES || length > MAX_DIRECTORY_BYTES) throw new Refusal("fileTooLarge");
  const view = await viewOf(input, offset, length);

  const entries = new Map();
  let total = 0;
  for (let index = 0, at = 0; index < count; index++) {
    if (at + ENTRY_BYTES > length || view.getUint32(at, true) !== ENTRY_SIGNATURE) throw damaged();
    const nameBytes = view.getUint16(at + 28, true);
    if (at + ENTRY_BYTES + nameBytes > length) throw damaged();
    const name = strFromU8(
      new Uint8Array(view.buffer, view.byteOffset + at + ENTRY_BYTES, nameBytes)
    );
    if (leavesItsFolder(name)) throw new Refusal("fileUnsafe");
    const entry = {
      method: view.getUint16(at + 10, true),
      crc: view.getInt32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true)
    };
    entries.set(name, entry);
    total += entry.size;
    at += ENTRY_BYTES + nameBytes + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  if (total > MAX_BYTES) throw new Refusal("fileTooLarge");
  return entries;
}

function createUnpacker(method) {
  if (method === STORED) return (chunk) => [chunk];
  const ready = [];
  const inflate = new Inflate((chunk) => ready.push(chunk));
  return (chunk, isLast) => {
    try {
      inflate.push(chunk, isLast);
    } catch {
      throw damaged();
    }
    return ready.splice(0);
  };
}

/** Streams an entry to `write`, and throws unless its size and checksum were right. */
export async function extractEntry(input, entry, write) {
  const header = await viewOf(input, entry.offset, LOCAL_HEADER_BYTES);
  const start =
    entry.offset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const end = start + entry.packedSize;
  if (end > input.size) throw damaged();

  const unpack = createUnpacker(entry.method);
  const step = entry.method === STORED ? STORED_CHUNK_BYTES : DEFLATED_CHUNK_BYTES;
  // fflate offers its CRC only as a part of this class.
  const tally = Object.assign(new ZipPassThrough(""), { ondata: ignore });
  for (let at = start; at < end; at += step) {
    for (const chunk of unpack(await input.read(at, Math.min(step, end - at)), at + step >= end)) {
      tally.push(chunk);
      if (tally.size > entry.size) throw damaged();
      await write(chunk);
    }
  }
  tally.push(new Uint8Array(0), true);
  if (tally.size !== entry.size || tally.crc !== entry.crc) throw damaged();
}
