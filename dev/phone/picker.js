import { wallClockIn } from "../../utils/wallClock";
import { chooseAssets } from "./chooseAssets";
import { temporaryCopy } from "./library";
import { assetWithId } from "./photoRoll";

const exifTimeOf = (time) => ({ ...wallClockIn()(time), second: new Date(time).getSeconds() });

async function pickFrom(id, withIds) {
  const asset = await assetWithId(id);
  const { kind, filename, width, height, durationSec, creationTime } = asset;
  return {
    ...(await temporaryCopy(asset)),
    kind,
    assetId: withIds ? id : null,
    filename,
    width,
    height,
    durationSec,
    exifTime: kind === "photo" && creationTime ? exifTimeOf(creationTime) : null
  };
}

export const picker = {
  async pick() {
    const { ids, withIds } = await chooseAssets();
    return { picks: await Promise.all(ids.map((id) => pickFrom(id, withIds))), skipped: 0 };
  },
  interruptedPick: async () => ({ picks: [], skipped: 0 })
};
