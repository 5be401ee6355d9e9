import { insertItems, itemsAwaitingLibrary, updateItem } from "../database/items";
import { ignore } from "../utils/async";
import { fingerprintOf } from "../utils/fingerprint";
import { newItem } from "../utils/items";
import { Refusal } from "../utils/Refusal";
import { releaseAssetIds } from "./importing/releaseAssetIds";
import { windowAround } from "./importing/windows";
import { supporterAction } from "./supporterAction";

// A video is on the disk twice while it is handed to the library.
const SHARE_OF_FREE_SPACE = 0.45;

export function createCapture(app) {
  const { device, database, actions } = app;

  /** The app may have been killed between saving a capture and storing its id. */
  async function alreadySaved({ takenAt, localUri }) {
    if (!actions.phone.canReadLibrary()) return null;
    const assets = await device.library.list(windowAround(takenAt.slice(0, 10)));
    return assets.find(({ filename }) => localUri === `media/${filename}`);
  }

  /** The app's copy is dropped only once the library's reads back. */
  async function handToLibrary(item, { isRetry = false } = {}) {
    let assetId = item.deviceAssetId;
    if (!assetId) {
      const saved = isRetry ? await alreadySaved(item) : null;
      assetId =
        saved?.id ?? (await device.library.save(device.files.uriOf(item.localUri), item.kind));
      await database.write((sql) => updateItem(sql, item.id, { deviceAssetId: assetId }));
    }
    const asset = actions.phone.canReadLibrary() && (await device.library.find(assetId));
    if (!asset) return;
    const print = fingerprintOf(asset);
    await actions.calendar.change(async (sql) => {
      await releaseAssetIds(sql, [print]);
      await updateItem(sql, item.id, { ...print, localUri: asset.id, awaitsLibrary: 0 });
    });
    await actions.ownFiles.tidy();
  }

  /** Each scan starts with this, so a capture that failed here is tried again. */
  async function handOverWaiting() {
    for (const item of await itemsAwaitingLibrary(database.sql)) {
      await handToLibrary(item, { isRetry: true }).catch(ignore);
    }
  }

  async function file({ kind, time, durationSec, ...shot }) {
    const item = newItem({
      ...actions.calendar.wallClock()(time),
      id: device.crypto.uuid(),
      time,
      now: new Date().toISOString(),
      kind,
      source: "camera",
      localUri: await actions.ownFiles.keep("media", shot),
      durationSec,
      awaitsLibrary: 1
    });
    await actions.importing.hold(async () => {
      try {
        await actions.calendar.change((sql) => insertItems(sql, [item]));
      } finally {
        // Also when the row failed: the library is then the picture's only way back.
        await handToLibrary(item).catch(ignore);
      }
    });
    return item.id;
  }

  /** Begun when the camera opens, so that no capture waits for it. */
  async function findPlace() {
    return (await actions.phone.isAllowed("location")) ? device.location.read() : null;
  }

  const take = supporterAction(
    app,
    async ({ shoot, place }) => {
      const { freeBytes, isLow } = await actions.phone.checkSpace();
      if (isLow) throw new Refusal("lowSpace");
      const maxBytes = freeBytes === null ? null : Math.floor(freeBytes * SHARE_OF_FREE_SPACE);

      app.stores.work.setState({ isFilming: true });
      const shot = await shoot({ maxBytes }).finally(() =>
        app.stores.work.setState({ isFilming: false })
      );
      const id = await file(shot);
      place
        .then((found) => found && actions.calendar.change((sql) => updateItem(sql, id, found)))
        .catch(ignore);
    },
    "captureFailed"
  );

  return { findPlace, take, handOverWaiting };
}
