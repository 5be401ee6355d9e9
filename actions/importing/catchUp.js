import { linkedMonths } from "../../database/assetLinks";
import { coalesce } from "../../utils/async";
import { importWindow } from "./importWindow";
import { markLostUndated } from "./markLostUndated";
import { catchUpWindows } from "./windows";

const LONG_IMPORT_ITEMS = 200;

/**
 * Finds what the recent window can't: late arrivals, widened access, new ids and deletions.
 * Each call starts again from the newest month, which matters most to the narrator.
 */
export function createCatchUp(app, hold, onAdded) {
  const { database, actions } = app;
  const { settings, phone } = app.stores;
  let latest = null;
  let count = 0;

  async function sweep(plan) {
    const { windows, startedAt } = plan;
    const undatedIds = new Set();
    for (const [index, window] of windows.entries()) {
      const assets = await hold(importWindow, app, window, (added) => {
        count += added;
        onAdded();
        if (count < LONG_IMPORT_ITEMS) return;
        phone.setState({ importProgress: { count, share: index / windows.length } });
      });
      if (latest !== plan) return;
      for (const { id, creationTime } of assets) if (!creationTime) undatedIds.add(id);
    }
    latest = null;
    await hold(markLostUndated, app, undatedIds);
    await actions.settings.remember({ lastScanAt: startedAt });
  }

  const finish = coalesce(async () => {
    try {
      while (latest) await sweep(latest);
    } finally {
      count = 0;
      phone.setState({ importProgress: null });
    }
  });

  return async () => {
    const startedAt = Date.now();
    const linked = await linkedMonths(database.sql);
    latest = { startedAt, windows: catchUpWindows(settings.getState(), startedAt, linked) };
    await finish();
  };
}
