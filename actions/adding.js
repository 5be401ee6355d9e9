import { insertItems } from "../database/items";
import { ignore } from "../utils/async";
import { fingerprintOf, shapeOf } from "../utils/fingerprint";
import { newItem } from "../utils/items";
import { Refusal } from "../utils/Refusal";
import { releaseAssetIds } from "./importing/releaseAssetIds";
import { windowAround } from "./importing/windows";
import { supporterAction } from "./supporterAction";

const NOON = 12 * 60;

/** Adding by hand: `pick` fills `work.picked`, and `add` files it on the chosen day. */
export function createAdding(app) {
  const { device, actions } = app;
  const { work, settings } = app.stores;

  /** Android's picker gives no id and may rename the file, so EXIF's second can stand for the name. */
  async function assetBehind(pick) {
    const byId = pick.assetId && (await device.library.find(pick.assetId));
    if (byId || !pick.exifTime) return byId || null;

    const { day, minute, second } = pick.exifTime;
    const wallClock = actions.calendar.wallClock();
    const isSameMoment = ({ creationTime: time }) =>
      time !== null &&
      Math.floor(time / 1000) % 60 === second &&
      wallClock(time).day === day &&
      wallClock(time).minute === minute;
    const around = await device.library.list(windowAround(day));
    const matches = around.filter(
      (asset) =>
        shapeOf(asset) === shapeOf(pick) &&
        (asset.filename === pick.filename || isSameMoment(asset))
    );
    return matches.length === 1 ? matches[0] : null;
  }

  async function describe(pick) {
    const asset = await assetBehind(pick);
    const minute = asset?.creationTime
      ? actions.calendar.wallClock()(asset.creationTime).minute
      : (pick.exifTime?.minute ?? NOON);
    return { ...pick, asset, minute };
  }

  async function offer(day, { picks, skipped }) {
    await actions.settings.remember({ pickTargetDate: null });
    if (skipped > 0) actions.messages.notify("add.skipped", { count: skipped });
    const described = [];
    for (const pick of picks) described.push(await describe(pick));
    if (picks.length > 0) work.setState({ picked: { day, picks: described, progress: null } });
  }

  const pick = supporterAction(
    app,
    async (day) => {
      await actions.phone.askForLibrary();
      if (!actions.phone.canReadLibrary()) throw new Refusal("libraryRefused");
      // Android may end the app while the picker is open.
      await actions.settings.remember({ pickTargetDate: day });
      work.setState({ isPicking: true });
      try {
        await offer(day, await device.picker.pick());
      } finally {
        work.setState({ isPicking: false });
      }
    },
    "pickFailed"
  );

  async function resumeInterruptedPick() {
    const day = settings.getState().pickTargetDate;
    if (!day) return;
    try {
      await offer(day, await device.picker.interruptedPick());
    } catch (error) {
      await actions.messages.report(error, "pickFailed");
    }
  }

  async function addOne({ asset, kind, durationSec, ...pick }, { day, minute }, now) {
    const fields = {
      id: device.crypto.uuid(),
      time: asset?.creationTime ?? now,
      day,
      minute: minute ?? pick.minute,
      now: new Date(now).toISOString(),
      kind,
      source: "library",
      durationSec
    };
    if (asset) {
      const print = fingerprintOf(asset);
      await app.database.write(async (sql) => {
        await releaseAssetIds(sql, [print]);
        await insertItems(sql, [newItem({ ...fields, ...print, localUri: asset.id })]);
      });
    } else {
      // Copied, not moved, so that the pick can be tried again if its row fails.
      const localUri = actions.ownFiles.newPath("media", pick.extension);
      await actions.ownFiles.handOver([localUri], async () => {
        await device.files.copyIn(pick.uri, localUri);
        return app.database.write((sql) => insertItems(sql, [newItem({ ...fields, localUri })]));
      });
    }
    await device.files.discard(pick.uri).catch(ignore);
  }

  /** A null `minute` lets each picture keep its own time of day. */
  const add = supporterAction(app, async (when) => {
    actions.calendar.requireInRange({ day: when.day, minute: when.minute ?? NOON });
    const { picked } = work.getState();
    if (picked?.progress !== null) return;

    const startedAt = Date.now();
    let done = 0;
    try {
      for (const one of picked.picks) {
        work.setState({ picked: { ...picked, progress: done / picked.picks.length } });
        // A millisecond apart, so that pictures with the same time stay in the picked order.
        await addOne(one, when, startedAt + done);
        done++;
      }
    } finally {
      const picks = picked.picks.slice(done);
      work.setState({ picked: picks.length > 0 ? { ...picked, picks } : null });
      actions.calendar.refresh();
    }
  });

  async function cancel() {
    const { picked } = work.getState();
    if (picked?.progress !== null) return;
    work.setState({ picked: null });
    await Promise.all(picked.picks.map(({ uri }) => device.files.discard(uri).catch(ignore)));
  }

  return { pick, resumeInterruptedPick, add, cancel };
}
