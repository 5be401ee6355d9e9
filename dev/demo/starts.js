import { insertItems } from "../../database/items";
import { openDatabase } from "../../database/openDatabase";
import { writeSettings } from "../../database/settings";
import { crypto } from "../../device/crypto";
import { fingerprintOf } from "../../utils/fingerprint";
import { newItem } from "../../utils/items";
import { wallClockIn } from "../../utils/wallClock";
import { files } from "../phone/files";
import { addAssets, assetWithId } from "../phone/photoRoll";
import { allAccess, state } from "../phone/state";
import { familyShots } from "./family";

const RECORDING_SEC = { pancakes: 2.6, slide: 2.6, swim: 2.6, dentist: 4.4 };

const today = () => wallClockIn()(Date.now()).day;

async function setUp(sql, startDate, items = []) {
  state.setState({ access: allAccess("granted") });
  const { write } = await openDatabase({ open: () => sql });
  await write(async () => {
    await writeSettings(sql, { firstRunDone: true, language: "en", startDate });
    await insertItems(sql, items);
  });
}

async function itemOf({ asset: { lat, lng }, recording, ...shot }, assetId) {
  const asset = await assetWithId(assetId);
  const audioUri = recording ? `audio/${crypto.uuid()}.ogg` : null;
  if (recording) await files.copyIn(`/clips/${recording}.ogg`, audioUri);
  return newItem({
    ...shot,
    ...fingerprintOf(asset),
    id: crypto.uuid(),
    time: asset.creationTime,
    now: new Date().toISOString(),
    kind: asset.kind,
    localUri: asset.id,
    durationSec: asset.durationSec,
    lat,
    lng,
    audioUri,
    audioDurationSec: RECORDING_SEC[recording] ?? null,
    edited: Number(shot.caption !== "")
  });
}

/** What `/?start=` can name. */
export const STARTS = {
  // Nothing from today, so that a calendar that starts today starts empty.
  async new() {
    const { shots } = familyShots(today());
    await addAssets(shots.filter(({ day }) => day !== today()).map(({ asset }) => asset));
  },

  empty: (sql) => setUp(sql, "2000-01-01"),

  async demo(sql) {
    const { shots, startDate } = familyShots(today());
    const ids = await addAssets(shots.map(({ asset }) => asset));
    await setUp(
      sql,
      startDate,
      await Promise.all(shots.map((shot, index) => itemOf(shot, ids[index])))
    );
  }
};
