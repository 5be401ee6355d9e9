// The app without its screens: real actions, device files and SQLite, on the doubles.
import { setImmediate } from "node:timers/promises";
import { launch } from "../../actions/launch";
import { device } from "../../index";
import { contentOf, os, temporaryFile } from "../doubles/os";
import { phone } from "../doubles/phone";

export const TODAY = "2027-01-07";

/** A winter's clock time in Stockholm, in milliseconds. */
export const at = (clock, day = TODAY) => Date.parse(`${day}T${clock}+01:00`);

export const photos = (count, day = TODAY) =>
  Array.from({ length: count }, (_, index) => ({
    creationTime: at("08:00", day) + index * 20_000
  }));

/** Whichever launch is the latest. */
export const app = {};
let life = { callsLeft: 0, end() {} };

/** Once the launch has used up its calls, the phone never answers it again. */
function mortal(calls, own) {
  const guarded = ([name, call]) => [
    name,
    function (...args) {
      if (own.callsLeft-- > 0) return call.apply(this, args);
      own.onDeath?.();
      return new Promise(() => {});
    }
  ];
  return Object.fromEntries(Object.entries(calls).map(guarded));
}

// The real recorder is a hook, so the screen tests run that.
const recorder = {
  async record({ signal, onStart }) {
    onStart();
    await new Promise((resolve) => signal.addEventListener("abort", resolve));
    return {
      uri: temporaryFile("m4a", { words: app.saying }),
      extension: "m4a",
      durationSec: 1 + Math.random()
    };
  }
};

export async function kill() {
  life.callsLeft = 0;
  life.end();
  // Calls that were already on their way still land.
  for (let turn = 0; turn < 10; turn++) await setImmediate();
}

afterEach(kill);

export async function start() {
  await kill();
  const own = { callsLeft: Infinity, end() {} };
  life = own;
  const services = await launch({
    ...device,
    recorder,
    files: { ...mortal(device.files, own), uriOf: device.files.uriOf },
    library: { ...mortal(device.library, own), watch: device.library.watch },
    permissions: mortal(device.permissions, own),
    sqlite: { open: async () => mortal(await device.sqlite.open(), own) }
  });
  Object.assign(app, services, services.actions);
  own.end = app.lifecycle.start();
}

export async function relaunch() {
  await start();
  await app.importing.scan();
}

export async function install(settings) {
  await start();
  await app.settings.change({ firstRunDone: true, startDate: "2026-11-01", ...settings });
  await app.importing.scan();
}

/** Runs `work`, but kills the app after so many calls to the phone. Tells whether it finished. */
export function killAfter(calls, work) {
  return new Promise((resolve) => {
    const own = Object.assign(life, { callsLeft: calls, onDeath: () => resolve(false) });
    work().then(() => resolve(own.callsLeft >= 0));
  });
}

export async function arrive(assets) {
  const ids = await phone.addAssets(assets);
  await app.importing.scan();
  return ids;
}

export const rows = () =>
  phone.query("SELECT * FROM media_items ORDER BY calendarDate, sortTime, takenAt, createdAt, id");

export const notice = () => app.stores.messages.getState().notice?.key;

export const ownFiles = () =>
  [...os.disk.keys()]
    .filter((uri) => uri.startsWith(os.documents))
    .map((uri) => uri.slice(os.documents.length));

export const wordsIn = ({ audioUri }) => audioUri && contentOf(device.files.uriOf(audioUri)).words;

/** The file name of the full picture that an item shows, or the problem with it. */
export async function pictureOf(item) {
  const { uri, problem } = await app.originals.locate(item);
  return problem ?? contentOf(uri).filename;
}

export async function thumbnailOf({ id }) {
  let shown;
  const { signal } = new AbortController();
  await app.thumbnails.request(id, { signal, show: (answer) => (shown = answer) });
  return shown;
}

export async function record({ id }, words) {
  app.saying = words;
  const unsubscribe = app.stores.work.subscribe(({ recording }) => {
    if (recording) queueMicrotask(app.recording.stop);
  });
  return app.recording.start(id).finally(unsubscribe);
}

export function takePhoto(filename = "shot.jpg") {
  const shoot = async () => ({
    kind: "photo",
    uri: temporaryFile("jpg", { filename, width: 3024, height: 4032 }),
    extension: "jpg",
    time: Date.now(),
    durationSec: null
  });
  return app.capture.take({ shoot, place: app.capture.findPlace() });
}

export async function addByHand(assetIds, day, { minute = null, withIds = true } = {}) {
  phone.setNextPick(assetIds, { withIds });
  return (await app.adding.pick(day)) && app.adding.add({ day, minute });
}
