import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { THUMBNAIL_PX } from "../constants/limits";
import { updateItem } from "../database/items";
import * as queries from "../database/queries";

const DECODE_MS = 15_000;

export function createThumbnails({ device, database, stores: { work }, actions }) {
  // The phone decodes each original at full size. Videos don't wait for photos, since they have
  // nothing to show meanwhile.
  const oneAtATime = { photo: pLimit(1), video: pLimit(1) };

  // A video player takes over the audio session on iOS, which would end a recording.
  function whenMicrophoneIsFree() {
    const isFree = ({ recording, isFilming }) => !recording && !isFilming;
    return new Promise((resolve) => {
      if (isFree(work.getState())) return resolve();
      const unsubscribe = work.subscribe((state) => {
        if (!isFree(state)) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function storedThumbnail(item) {
    const uri = item?.thumbUri && device.files.uriOf(item.thumbUri);
    return uri && (await device.files.sizeOf(uri)) ? uri : null;
  }

  async function make(item, original) {
    // Two screens may have asked for the same one.
    const stored = await storedThumbnail(await queries.item(database.sql, item.id));
    if (stored) return stored;

    if (item.kind === "video") await whenMicrophoneIsFree();
    const shrink = item.kind === "video" ? device.videoPoster : device.shrinkImage;
    const small = await pTimeout(shrink(original.uri, THUMBNAIL_PX), { milliseconds: DECODE_MS });
    const thumbUri = await actions.ownFiles.keep("thumbs", small);
    await actions.ownFiles.handOver([thumbUri], () =>
      database.write((sql) => updateItem(sql, item.id, { thumbUri }))
    );
    return device.files.uriOf(thumbUri);
  }

  /**
   * Calls `show` with `{ uri }` or `{ problem }`, perhaps twice: a photo's original stands in
   * until its thumbnail is made. Work that is no longer on screen is skipped by `signal`.
   */
  async function request(id, { show, signal }) {
    const item = await queries.item(database.sql, id);
    if (!item || signal.aborted) return;
    const stored = await storedThumbnail(item);
    if (stored) return show({ uri: stored });

    const original = await actions.originals.locate(item);
    if (original.problem) return show(original);
    if (item.kind === "photo") show(original);
    try {
      await oneAtATime[item.kind](
        async () => signal.aborted || show({ uri: await make(item, original) })
      );
    } catch {
      // A photo goes on showing its original, which also works when the disk is full.
      if (item.kind === "video")
        show({ problem: await actions.originals.explainFailure(original) });
    }
  }

  return { request };
}
