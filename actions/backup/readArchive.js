import { strFromU8 } from "fflate";
import { is, safeParse } from "valibot";
import { Refusal } from "../../utils/Refusal";
import { MANIFEST, MAX_PAGE_BYTES, MAX_PAGES, pageName, SCHEMAS, VERSION } from "./format";
import { extractEntry, leavesItsFolder, readEntries } from "./zipReader";

function validated(schema, value) {
  const { success, output, issues } = safeParse(schema, value, { abortEarly: true });
  if (success) return output;
  const [{ input, path }] = issues;
  const isPath = ["localUri", "audioUri"].includes(path?.at(-1).key);
  throw new Refusal(isPath && leavesItsFolder(input) ? "fileUnsafe" : "fileDamaged");
}

/** Reads and checks all but the media's bytes, which `extract` checks. Writes nothing. */
export async function readArchive(input, breathe) {
  const entries = await readEntries(input);
  // A computer that unpacks a zip and packs it again puts everything in a folder.
  const manifestName = [...entries.keys()].find((name) => name.split("/").at(-1) === MANIFEST);
  if (!manifestName) throw new Refusal("fileNotOurs");
  const folder = manifestName.slice(0, -MANIFEST.length);

  function entryNamed(name) {
    const entry = entries.get(folder + name);
    if (!entry) throw new Refusal("fileDamaged");
    return entry;
  }

  const extract = (name, write) => extractEntry(input, entryNamed(name), write);

  async function readJson(name) {
    const { size } = entryNamed(name);
    if (size > MAX_PAGE_BYTES) throw new Refusal("fileTooLarge");
    const bytes = new Uint8Array(size);
    let filled = 0;
    await extract(name, (chunk) => {
      bytes.set(chunk, filled);
      filled += chunk.length;
    });
    try {
      return JSON.parse(strFromU8(bytes));
    } catch {
      throw new Refusal("fileDamaged");
    }
  }

  const header = await readJson(MANIFEST);
  if (!is(SCHEMAS.header, header)) throw new Refusal("fileNotOurs");
  if (header.version > VERSION) throw new Refusal("fileNewer");
  const { pages, ...about } = validated(SCHEMAS.manifest, header);

  async function readPages(table) {
    if (pages[table] > MAX_PAGES) throw new Refusal("fileTooLarge");
    const rows = [];
    for (let index = 0; index < pages[table]; index++) {
      rows.push(...validated(SCHEMAS[table], await readJson(pageName(table, index))));
      await breathe(index / pages[table]);
    }
    return rows;
  }

  const items = await readPages("items");
  if (new Set(items.map((item) => item.id)).size < items.length) throw new Refusal("fileDamaged");
  items
    .flatMap((item) => [item.localUri, item.audioUri])
    .filter(Boolean)
    .forEach(entryNamed);

  return {
    ...about,
    items,
    exclusions: await readPages("exclusions"),
    sizeOf: (name) => entryNamed(name).size,
    extract
  };
}
