import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { phone } from "../doubles/phone";
import { app, kill, pictureOf, rows, start, wordsIn } from "./runningApp";

export const lastShared = () => phone.sharedFiles().at(-1).url;

export async function backUp() {
  await app.transfer.backUp();
  return lastShared();
}

/** Gives the dialog's last state. `onPreview` answers the question, by default with yes. */
export async function restore(file, onPreview = () => app.transfer.accept({ replaceMine: false })) {
  phone.setNextDocument(file);
  const unsubscribe = app.stores.work.subscribe(({ transfer }) => {
    if (transfer?.stage === "preview") onPreview(transfer.summary);
  });
  await app.transfer.restore().finally(unsubscribe);
  await app.importing.scan();
  return app.stores.work.getState().transfer;
}

export async function moveToNewPhone({ withPictures = true } = {}) {
  await kill();
  phone.uninstall();
  phone.renumberAssets();
  if (!withPictures) await phone.deleteAssets(phone.listAssets().map((asset) => asset.id));
  await start();
}

/** All that a person can see or hear of the calendar, in order. */
export const calendar = () =>
  Promise.all(
    rows().map(async (row) => ({
      picture: await pictureOf(row),
      day: row.calendarDate,
      time: row.shownTime,
      caption: row.caption,
      words: wordsIn(row),
      cancelled: row.cancelled,
      place: [row.lat, row.lng]
    }))
  );

/** The file with one of its JSON entries changed in place. */
export function tampered(file, name, change) {
  const entries = unzipSync(file);
  const value = JSON.parse(strFromU8(entries[name]));
  change(value);
  return zipSync({ ...entries, [name]: strToU8(JSON.stringify(value)) });
}
