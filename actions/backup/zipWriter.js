import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { Refusal } from "../../utils/Refusal";
import { MAX_BYTES, MAX_FILES } from "./format";

const CHUNK_BYTES = 512 * 1024;

/** Streams a zip to `output`. `breathe` is awaited between chunks, and throws to cancel. */
export function createZipWriter(output, breathe) {
  const ready = [];
  let files = 0;
  let bytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });

  async function drain() {
    for (const chunk of ready.splice(0)) await output.write(chunk);
    await breathe();
  }

  function begin(entry, size) {
    files++;
    bytes += size;
    if (files > MAX_FILES || bytes > MAX_BYTES) throw new Refusal("backupTooLarge");
    zip.add(entry);
    return entry;
  }

  function addJson(name, value) {
    const text = strToU8(JSON.stringify(value));
    begin(new ZipDeflate(name, { level: 1 }), text.length).push(text, true);
    return drain();
  }

  // Photos, video and AAC are compressed already.
  async function addFile(name, input) {
    const entry = begin(new ZipPassThrough(name), input.size);
    for (let offset = 0; offset < input.size; offset += CHUNK_BYTES) {
      entry.push(await input.read(offset, CHUNK_BYTES), offset + CHUNK_BYTES >= input.size);
      await drain();
    }
  }

  function finish() {
    zip.end();
    return drain();
  }

  return { addJson, addFile, finish };
}
