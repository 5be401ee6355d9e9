import pLimit from "p-limit";
import { linkedMonthsBefore } from "../../database/assetLinks";
import { coalesce, ignore } from "../../utils/async";
import { importWindow } from "./importWindow";
import { markLostUndated } from "./markLostUndated";
import { readPlaces } from "./readPlaces";
import { catchUpWindows, monthWindow, recentWindow } from "./windows";

const REFRESH_MS = 500;
const LONG_IMPORT_ITEMS = 200;

export function createImporting(app) {
  const { device, database, actions } = app;
  const { settings, phone } = app.stores;

  // One window at a time. Whatever else is put in this lane goes ahead of the next month.
  const hold = pLimit(1);
  let unwatch = null;
  let refreshTimer = null;

  function refreshSoon() {
    refreshTimer ??= setTimeout(refreshNow, REFRESH_MS);
  }

  function refreshNow() {
    if (refreshTimer === null) return;
    clearTimeout(refreshTimer);
    refreshTimer = null;
    actions.calendar.refresh();
  }

  const importRecent = coalesce(() =>
    hold(async () => {
      await actions.capture.handOverWaiting();
      const window = recentWindow(settings.getState(), Date.now());
      await importWindow(app, window, actions.calendar.refresh);
    })
  );

  // Finds what the recent window can't: late arrivals, widened access, new ids and deletions.
  const catchUp = coalesce(async () => {
    const startedAt = Date.now();
    const windows = catchUpWindows(settings.getState(), startedAt);
    // Pictures from before the start date, added by hand, need relinking too.
    const older = await linkedMonthsBefore(database.sql, windows.at(-1).from);
    windows.push(...older.map(monthWindow));

    const undatedIds = new Set();
    let count = 0;
    try {
      for (const [index, window] of windows.entries()) {
        const assets = await hold(importWindow, app, window, (added) => {
          count += added;
          refreshSoon();
          if (count < LONG_IMPORT_ITEMS) return;
          phone.setState({ importProgress: { count, share: index / windows.length } });
        });
        for (const { id, creationTime } of assets) if (!creationTime) undatedIds.add(id);
      }
      await hold(markLostUndated, app, undatedIds);
      await actions.settings.remember({ lastScanAt: startedAt });
    } finally {
      phone.setState({ importProgress: null });
      refreshNow();
    }
  });

  const findPlaces = coalesce(() => readPlaces(app, refreshSoon).finally(refreshNow));

  function stopWatching() {
    unwatch?.();
    unwatch = null;
  }

  /** Never rejects: an unfinished scan is taken up again by the next one. */
  async function scan() {
    try {
      await actions.phone.checkAccess("library");
      if (!settings.getState().firstRunDone || !actions.phone.canReadLibrary()) {
        return stopWatching();
      }
      unwatch ??= device.library.watch(scan);
      await importRecent();
      await catchUp();
      await findPlaces().catch(ignore);
    } catch (error) {
      // Lost access has its banner.
      if (actions.phone.canReadLibrary()) await actions.messages.report(error, "importFailed");
    }
  }

  return { scan, hold, stopWatching };
}
