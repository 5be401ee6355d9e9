import { os } from "../doubles/os";
import { phone } from "../doubles/phone";
import {
  addByHand,
  app,
  arrive,
  install,
  kill,
  photos,
  record,
  relaunch,
  rows,
  start,
  takePhoto,
  TODAY
} from "../support/runningApp";

const isLocked = () => app.stores.settings.getState().locked;
const LABELS = { prompt: "Unlock", cancel: "Cancel" };

async function guessWrong(times) {
  const outcomes = [];
  while (outcomes.length < times) outcomes.push(await app.lock.tryCode("0000"));
  return outcomes;
}

beforeEach(async () => {
  await phone.addAssets(photos(2));
  await install({ biometricUnlock: true });
  await app.lock.setCode("2580", { thenLock: false });
});

test("the code is kept salted and hashed, and never in the database", async () => {
  const stored = () => JSON.parse([...os.keychain.values()][0]);
  const first = stored();
  await app.lock.setCode("2580", { thenLock: false });
  expect(stored()).toEqual({ salt: expect.any(String), hash: expect.stringMatching(/^\w{64}$/) });
  expect(stored().hash).not.toBe(first.hash);
  expect(JSON.stringify(phone.query("SELECT * FROM settings"))).not.toContain(stored().hash);
});

test("locking saves what is being typed, then every edit is refused while pictures still arrive", async () => {
  const [{ id, deviceAssetId }, second] = rows();
  app.captions.type(id, "Half a sen");
  await app.lock.lock();
  const before = rows();
  expect(before[0].caption).toBe("Half a sen");

  const when = { day: TODAY, minute: 1 };
  const outcomes = await Promise.all([
    app.captions.type(id, "Changed"),
    app.editing.move(id, when),
    app.editing.copy(id, when),
    app.editing.setCancelled(id, true),
    app.editing.reorder(TODAY, [second.id, id]),
    app.editing.remove([id]),
    app.recording.remove(id),
    app.settings.change({ locked: false }),
    app.lock.setCode("1111", { thenLock: false }),
    app.transfer.backUp(),
    app.transfer.sendDay(TODAY, [id]),
    app.transfer.restore(),
    record({ id }, "Hello"),
    takePhoto(),
    addByHand([deviceAssetId], TODAY)
  ]);
  await app.lock.removeCode();
  expect(outcomes).not.toContain(true);
  expect([rows(), isLocked(), os.keychain.size]).toEqual([before, true, 1]);

  await arrive(photos(1, "2027-01-06"));
  expect(rows()).toHaveLength(3);
});

test("five wrong codes block the right one, and biometrics, for a minute across a relaunch", async () => {
  await app.lock.lock();
  expect(await guessWrong(3)).toEqual(["wrong", "wrong", "wrong"]);
  await relaunch();
  expect(await guessWrong(2)).toEqual(["wrong", "blocked"]);
  await relaunch();
  await app.lock.tryBiometrics(LABELS);
  expect([await app.lock.tryCode("2580"), isLocked()]).toEqual(["blocked", true]);
  phone.setClock(new Date(Date.now() + 60_000).toISOString());
  expect(await app.lock.tryCode("2580")).toBe("open");
});

test("a clock that is set back doesn't lengthen the block", async () => {
  await app.lock.lock();
  await guessWrong(5);
  phone.setClock("2020-01-01T00:00Z");
  expect(app.lock.blockedMs()).toBe(60_000);
  await app.importing.scan();
  await relaunch();
  phone.setClock("2020-01-01T00:01:01Z");
  expect(await app.lock.tryCode("2580")).toBe("open");
});

test("biometrics accept an enrolled face, but never the device's passcode", async () => {
  await app.lock.lock();
  const states = [];
  for (const presented of ["passcode", "face"]) {
    phone.configure({ presented });
    await app.lock.tryBiometrics(LABELS);
    states.push(isLocked());
  }
  expect(states).toEqual([true, false]);
});

test.each([
  ["16:04", true, false],
  ["16:06", true, true],
  ["16:06", false, false]
])(
  "left at 16:00 and opened at %s with auto-lock %s, locked is %s",
  async (clock, autoLock, locked) => {
    await app.settings.change({ autoLock });
    await kill();
    phone.setClock(`${TODAY}T${clock}+01:00`);
    await start();
    expect(isLocked()).toBe(locked);
  }
);

test("a reinstall is unlocked and takes a new code, although the keychain outlives it", async () => {
  await app.lock.lock();
  await kill();
  phone.uninstall();
  await relaunch();
  expect(app.stores.settings.getState()).toMatchObject({
    firstRunDone: false,
    lockEnabled: false,
    locked: false
  });
  await app.lock.setCode("1111", { thenLock: true });
  expect([await app.lock.tryCode("2580"), await app.lock.tryCode("1111")]).toEqual([
    "wrong",
    "open"
  ]);
});

test("a keychain that fails keeps the lock shut, and one that lost the code opens it", async () => {
  await app.lock.lock();
  phone.configure({ isKeychainBroken: true });
  expect([await app.lock.openIfCodeIsLost(), await app.lock.tryCode("2580")]).toEqual([
    false,
    "unreadable"
  ]);
  phone.configure({ isKeychainBroken: false, keychain: new Map() });
  expect([await app.lock.openIfCodeIsLost(), isLocked()]).toEqual([true, false]);
});
