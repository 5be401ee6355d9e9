import { allExclusions } from "../../database/assetLinks";
import { allItems } from "../../database/items";
import { itemsById } from "../../database/queries";
import { ignore, yieldToScreen } from "../../utils/async";
import { pick } from "../../utils/lists";
import { supporterAction } from "../supporterAction";
import { applyRestore } from "./applyRestore";
import { FIELDS } from "./format";
import { planRestore } from "./planRestore";
import { readArchive } from "./readArchive";
import { writeArchive } from "./writeArchive";

const BREATH_MS = 50;

function summaryOf({ kind, day, items }, plan) {
  const days = items.map((item) => item.calendarDate).sort();
  return {
    kind,
    day,
    firstDay: days[0],
    lastDay: days.at(-1),
    pictures: items.length,
    captions: items.filter((item) => item.caption.trim()).length,
    recordings: items.filter((item) => item.audioUri).length,
    contested: plan.updates.filter((update) => update.isContested).length
  };
}

/**
 * Backing up, sending a day and restoring, one at a time. `work.transfer.stage` is "packing",
 * "reading", "preview", "restoring", "restored", "incomplete" or "failed".
 */
export function createTransfer(app) {
  const { device, database, actions } = app;
  const { work, settings, calendar } = app.stores;
  let running = null;

  const show = (transfer) => work.setState({ transfer });

  /** Shows a stage, and gives the function through which its work reports and is cancelled. */
  function begin(stage) {
    let breathedAt = Date.now();
    let share = 0;
    show({ stage, progress: 0 });
    return async (progress = share) => {
      share = progress;
      if (running.isCancelled) throw new Error("Cancelled");
      if (Math.abs(Date.now() - breathedAt) < BREATH_MS) return;
      show({ stage, progress });
      await yieldToScreen();
      breathedAt = Date.now();
    };
  }

  const transferAction = (job, fallbackReason) =>
    supporterAction(app, async (...args) => {
      if (running) return;
      running = { isCancelled: false, decide: ignore };
      try {
        await Promise.all([actions.captions.save(), actions.recording.stop()]);
        show(await job(...args));
      } catch (error) {
        const reason = await actions.messages.reasonFor(error, fallbackReason);
        show(running.isCancelled ? null : { stage: "failed", reason });
      } finally {
        running = null;
      }
    });

  async function share(contents, breathe) {
    const uri = await device.files.outboxUri(`dagsaga-${contents.kind}-${contents.day}.zip`);
    const output = await device.files.openWriter(uri);
    try {
      const { unread } = await writeArchive(app, output, contents, breathe).finally(output.close);
      await device.documents.share(uri);
      return unread > 0 ? { stage: "incomplete", unread } : null;
    } catch (error) {
      await device.files.discard(uri);
      throw error;
    }
  }

  const backUp = transferAction(async () => {
    const breathe = begin("packing");
    const { today } = calendar.getState();
    const contents = {
      kind: "backup",
      day: today,
      settings: pick(settings.getState(), FIELDS.settings),
      items: await allItems(database.sql),
      exclusions: await allExclusions(database.sql)
    };
    const outcome = await share(contents, breathe);
    await actions.settings.remember({ lastBackupOn: today });
    return outcome;
  }, "backupFailed");

  const sendDay = transferAction(async (day, ids) => {
    const breathe = begin("packing");
    const items = await itemsById(database.sql, ids);
    return share({ kind: "day", day, items, exclusions: [] }, breathe);
  }, "backupFailed");

  async function restoreFrom(input) {
    const whileReading = begin("reading");
    const archive = await readArchive(input, whileReading);
    const summary = summaryOf(archive, await planRestore(app, archive, whileReading));
    await whileReading();
    const choice = await new Promise((decide) => {
      running.decide = decide;
      show({ stage: "preview", summary });
    });
    if (!choice) return null;

    actions.lock.requireUnlocked();
    await actions.phone.askForLibrary();
    const breathe = begin("restoring");
    await actions.importing.hold(async () => {
      // Planned again, since auto-import went on while the preview showed.
      const plan = await planRestore(app, archive, breathe);
      await applyRestore(app, { archive, plan, ...choice }, breathe);
    });
    if (archive.kind === "day") actions.calendar.show(archive.day);
    actions.importing.scan();
    return { stage: "restored", summary };
  }

  const restore = transferAction(async () => {
    const uri = await device.documents.pick();
    if (!uri) return null;
    const input = await device.files.openReader(uri);
    try {
      return await restoreFrom(input);
    } finally {
      await input.close();
      await device.files.discard(uri).catch(ignore);
    }
  }, "restoreFailed");

  const accept = ({ replaceMine }) => running?.decide({ replaceMine });

  function dismiss() {
    if (!running) return show(null);
    running.isCancelled = true;
    running.decide(null);
  }

  return { backUp, sendDay, restore, accept, dismiss };
}
