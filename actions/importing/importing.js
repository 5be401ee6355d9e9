import pLimit from "p-limit";
import { coalesce, ignore } from "../../utils/async";
import { createCatchUp } from "./catchUp";
import { importWindow } from "./importWindow";
import { readPlaces } from "./readPlaces";
import { recentWindow } from "./windows";

const REFRESH_MS = 500;

export function createImporting(app) {
  const { device, actions } = app;
  const { settings } = app.stores;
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
  const catchUp = createCatchUp(app, hold, refreshSoon);
  const findPlaces = coalesce(() => readPlaces(app, refreshSoon));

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
      await catchUp().finally(refreshNow);
      await findPlaces().catch(ignore).finally(refreshNow);
    } catch (error) {
      // Lost access has its banner.
      if (actions.phone.canReadLibrary()) await actions.messages.report(error, "importFailed");
    }
  }

  return { scan, hold, stopWatching };
}
