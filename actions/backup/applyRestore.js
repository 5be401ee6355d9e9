import { insertExclusions } from "../../database/assetLinks";
import { deleteItems, insertItems, updateItem } from "../../database/items";
import { keepStagedFiles, stageFiles } from "../../database/looseFiles";
import { writeSettings } from "../../database/settings";
import { extensionOf } from "../../utils/items";
import { chunksOf } from "../../utils/lists";
import { Refusal } from "../../utils/Refusal";
import { releaseAssetIds } from "../importing/releaseAssetIds";
import { PAGE_ROWS } from "./format";

function mergedSettings(mine, theirs) {
  if (!theirs) return {};
  const keepsMine = mine.firstRunDone && mine.startDate < theirs.startDate;
  return { ...theirs, startDate: (keepsMine ? mine : theirs).startDate, firstRunDone: true };
}

/** Files go in first, under new names. The calendar then changes in one transaction, or not at all. */
export async function applyRestore(app, { archive, plan, replaceMine }, breathe) {
  const { device, database, stores, actions } = app;
  const updates = plan.updates.filter((update) => replaceMine || !update.isContested);

  const extractions = [];
  for (const { fields, files } of [...plan.additions, ...updates]) {
    for (const [field, name] of Object.entries(files)) {
      fields[field] = actions.ownFiles.newPath(name.split("/")[0], extensionOf(name));
      extractions.push({ name, path: fields[field] });
    }
  }

  const needed = extractions.reduce((sum, { name }) => sum + archive.sizeOf(name), 0);
  const { freeBytes } = await actions.phone.checkSpace();
  if (freeBytes !== null && needed > freeBytes) throw new Refusal("diskFull");

  const settings = mergedSettings(stores.settings.getState(), archive.settings);
  try {
    await database.write((sql) =>
      stageFiles(
        sql,
        extractions.map(({ path }) => path)
      )
    );
    for (const [done, { name, path }] of extractions.entries()) {
      const output = await device.files.openWriter(device.files.uriOf(path));
      try {
        await archive.extract(name, async (chunk) => {
          await output.write(chunk);
          await breathe(done / extractions.length);
        });
      } finally {
        await output.close();
      }
    }

    await actions.calendar.change(async (sql) => {
      await deleteItems(sql, plan.removals);
      for (const links of chunksOf(plan.links, PAGE_ROWS)) await releaseAssetIds(sql, links);
      for (const additions of chunksOf(plan.additions, PAGE_ROWS)) {
        await insertItems(
          sql,
          additions.map(({ fields }) => fields)
        );
        await breathe();
      }
      for (const { id, fields } of updates) await updateItem(sql, id, fields);
      await insertExclusions(sql, plan.exclusions);
      await writeSettings(sql, settings);
      await keepStagedFiles(sql);
    });
    stores.settings.setState(settings);
  } finally {
    await actions.ownFiles.clearUnfinished();
  }
}
