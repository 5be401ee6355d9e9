import pLimit from "p-limit";
import { AUTO_LOCK_MS, CODE_BLOCK_MS, CODE_TRIES } from "../constants/limits";
import { writeSettings } from "../database/settings";
import { ignore } from "../utils/async";
import { Refusal } from "../utils/Refusal";
import { supporterAction } from "./supporterAction";

const OPEN = { locked: false, wrongTries: 0, blockedUntil: 0 };
const NO_CODE = { ...OPEN, lockEnabled: false, biometricUnlock: false };

export function createLock(app) {
  const { device, database, actions } = app;
  const { settings } = app.stores;
  const oneTryAtATime = pLimit(1);

  const hashOf = (salt, code) => device.crypto.sha256(`${salt}:${code}`);

  const open = () => actions.settings.remember({ ...OPEN, lastSeenAt: Date.now() });

  function requireUnlocked() {
    if (settings.getState().locked) throw new Refusal("locked");
  }

  async function lock() {
    if (!settings.getState().lockEnabled) return;
    actions.messages.answer(false);
    await Promise.all([actions.captions.save(), actions.recording.stop()]);
    await actions.settings.remember({ locked: true });
  }

  const setCode = supporterAction(app, async (code, { thenLock }) => {
    const salt = device.crypto.uuid();
    await device.secret.write({ salt, hash: await hashOf(salt, code) });
    const state = { ...OPEN, lockEnabled: true, locked: thenLock, lastSeenAt: Date.now() };
    await database.write((sql) => writeSettings(sql, state));
    settings.setState(state);
  });

  /** The keychain outlives a reinstall, so the database says whether there is a code. */
  async function forgetUnusedCode() {
    if (!settings.getState().lockEnabled) await device.secret.clear().catch(ignore);
  }

  async function removeCode() {
    await actions.settings.change(NO_CODE);
    await forgetUnusedCode();
  }

  /** A clock that was set back never makes the wait longer than one block. */
  function blockedMs() {
    const left = settings.getState().blockedUntil - Date.now();
    if (left <= CODE_BLOCK_MS) return Math.max(0, left);
    actions.settings.remember({ blockedUntil: Date.now() + CODE_BLOCK_MS });
    return CODE_BLOCK_MS;
  }

  /** A phone-to-phone transfer brings the lock but not the code. A failed read proves nothing. */
  async function openIfCodeIsLost() {
    const isLost = (await device.secret.read().catch(ignore)) === null;
    if (isLost) await actions.settings.remember(NO_CODE);
    return isLost;
  }

  /** Resolves to "open", "wrong", "blocked" or "unreadable". */
  const tryCode = (code) =>
    oneTryAtATime(async () => {
      if (blockedMs() > 0) return "blocked";
      const secret = await device.secret.read().catch(ignore);
      if (!secret) return "unreadable";
      if ((await hashOf(secret.salt, code)) === secret.hash) {
        await open();
        return "open";
      }
      const wrongTries = settings.getState().wrongTries + 1;
      if (wrongTries < CODE_TRIES) {
        await actions.settings.remember({ wrongTries });
        return "wrong";
      }
      await actions.settings.remember({ wrongTries: 0, blockedUntil: Date.now() + CODE_BLOCK_MS });
      return "blocked";
    });

  async function tryBiometrics(labels) {
    if (!settings.getState().biometricUnlock || blockedMs() > 0) return;
    if (await device.biometrics.confirm(labels)) await open();
  }

  function isLeftOpen() {
    const { lockEnabled, locked } = settings.getState();
    return lockEnabled && !locked;
  }

  /** Also each minute, since an app that is killed gets no chance to say that it left. */
  function notePresence() {
    if (isLeftOpen()) actions.settings.remember({ lastSeenAt: Date.now() });
  }

  async function lockIfLongAway() {
    const { autoLock, lastSeenAt } = settings.getState();
    if (autoLock && isLeftOpen() && Math.abs(Date.now() - lastSeenAt) >= AUTO_LOCK_MS) await lock();
  }

  return {
    requireUnlocked,
    lock,
    setCode,
    removeCode,
    forgetUnusedCode,
    blockedMs,
    openIfCodeIsLost,
    tryCode,
    tryBiometrics,
    notePresence,
    lockIfLongAway
  };
}
