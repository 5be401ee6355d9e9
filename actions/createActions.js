import { createAdding } from "./adding";
import { createTransfer } from "./backup/transfer";
import { createCalendar } from "./calendar";
import { createCaptions } from "./captions";
import { createCapture } from "./capture";
import { createEditing } from "./editing";
import { createImporting } from "./importing/importing";
import { createLifecycle } from "./lifecycle";
import { createLock } from "./lock";
import { createMessages } from "./messages";
import { createOriginals } from "./originals";
import { createOwnFiles } from "./ownFiles";
import { createPhone } from "./phone";
import { createRecording } from "./recording";
import { createSettings } from "./settings";
import { createSound } from "./sound/sound";
import { createThumbnails } from "./thumbnails";

/** Each group can call the others through `actions`, once all are made. */
export function createActions(services) {
  const actions = {};
  const app = { ...services, actions };
  return Object.assign(actions, {
    adding: createAdding(app),
    calendar: createCalendar(app),
    captions: createCaptions(app),
    capture: createCapture(app),
    editing: createEditing(app),
    importing: createImporting(app),
    lifecycle: createLifecycle(app),
    lock: createLock(app),
    messages: createMessages(app),
    originals: createOriginals(app),
    ownFiles: createOwnFiles(app),
    phone: createPhone(app),
    recording: createRecording(app),
    settings: createSettings(app),
    sound: createSound(app),
    thumbnails: createThumbnails(app),
    transfer: createTransfer(app)
  });
}
