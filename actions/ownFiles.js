import { abandonStagedFiles, forgetLooseFiles, looseFiles } from "../database/looseFiles";
import { coalesce, ignore } from "../utils/async";

/** The app's own folder: `thumbs/`, `audio/` and `media/`. No two items share a file. */
export function createOwnFiles({ device, database }) {
  const newPath = (folder, extension) => `${folder}/${device.crypto.uuid()}.${extension}`;

  /** Moves a temporary file in, and gives its relative path. */
  async function keep(folder, { uri, extension }) {
    const path = newPath(folder, extension);
    await device.files.moveIn(uri, path);
    return path;
  }

  const discard = (path) => device.files.discard(device.files.uriOf(path));

  /** Runs `save`, and takes the new files back unless it gives them an owner. */
  async function handOver(paths, save) {
    let isSaved = false;
    try {
      isSaved = await save();
    } finally {
      if (!isSaved) await Promise.all(paths.map(discard));
    }
  }

  const deleteLoose = coalesce(async () => {
    const paths = await looseFiles(database.sql);
    if (paths.length === 0) return;
    for (const path of paths) await discard(path);
    await database.write((sql) => forgetLooseFiles(sql, paths));
  });

  // What can't be deleted now stays on the list for the next time.
  const tidy = () => deleteLoose().catch(ignore);

  const clearUnfinished = () => database.write(abandonStagedFiles).then(tidy, ignore);

  return { newPath, keep, discard, handOver, tidy, clearUnfinished };
}
