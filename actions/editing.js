import { MINUTES_IN_DAY } from "../constants/limits";
import { deleteItems, editItem, excludeItems, insertItems, orderItems } from "../database/items";
import * as queries from "../database/queries";
import { extensionOf, hasOwnCopy, newItem } from "../utils/items";
import { inOrder } from "../utils/lists";
import { Refusal } from "../utils/Refusal";
import { supporterAction } from "./supporterAction";

export function createEditing(app) {
  const { device, database, actions } = app;
  const edit = (id, fields) => actions.calendar.change((sql) => editItem(sql, id, fields));

  const move = supporterAction(app, (id, { day, minute }) => {
    actions.calendar.requireInRange({ day, minute });
    return edit(id, { calendarDate: day, sortTime: minute, shownTime: minute });
  });

  const setCancelled = supporterAction(app, (id, isCancelled) =>
    edit(id, { cancelled: Number(isCancelled) })
  );

  const reorder = supporterAction(app, (day, wanted) =>
    actions.calendar.change(async (sql) => {
      // Pictures may have come or gone since the list was drawn. New ones go last.
      const present = await queries.dayIds(sql, day);
      if (present.length > MINUTES_IN_DAY) throw new Refusal("tooManyToReorder");
      await orderItems(sql, day, inOrder(present, wanted));
    })
  );

  const copy = supporterAction(app, async (id, when) => {
    actions.calendar.requireInRange(when);
    await Promise.all([actions.captions.save(), actions.recording.stop()]);
    const item = await queries.item(database.sql, id);
    const twin = {
      ...item,
      ...newItem({
        ...when,
        id: device.crypto.uuid(),
        time: item.takenAt,
        now: new Date().toISOString()
      }),
      source: "library",
      cancelled: 0,
      awaitsLibrary: 0
    };

    const copies = [];
    await actions.ownFiles.handOver(copies, async () => {
      for (const field of ["thumbUri", "audioUri", ...(hasOwnCopy(item) ? ["localUri"] : [])]) {
        const path = item[field];
        if (!path) continue;
        twin[field] = actions.ownFiles.newPath(path.split("/")[0], extensionOf(path));
        copies.push(twin[field]);
        const uri = device.files.uriOf(path);
        if (await device.files.sizeOf(uri)) await device.files.copyIn(uri, twin[field]);
      }
      return actions.calendar.change((sql) => insertItems(sql, [twin]));
    });
  });

  /** How many captions, recordings and pictures removing these would end for good. */
  async function lossesOf(ids) {
    await Promise.all([actions.captions.save(), actions.recording.stop()]);
    const items = await queries.itemsById(database.sql, ids);
    const count = (test) => items.filter(test).length;
    return {
      captions: count((item) => item.caption.trim()),
      recordings: count((item) => item.audioUri),
      pictures: count((item) => hasOwnCopy(item) && !item.deviceAssetId)
    };
  }

  const remove = supporterAction(app, async (ids) => {
    actions.sound.stop();
    await actions.importing.hold(() =>
      actions.calendar.change(async (sql) => {
        await excludeItems(sql, ids);
        await deleteItems(sql, ids);
      })
    );
    await actions.ownFiles.tidy();
  });

  return { move, setCancelled, reorder, copy, lossesOf, remove };
}
