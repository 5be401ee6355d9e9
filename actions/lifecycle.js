import { millisecondsInMinute } from "date-fns/constants";

/** What happens by itself: at launch, each minute, on leaving and on returning. */
export function createLifecycle({ device, stores: { phone }, actions }) {
  let minuteTimer;

  function tick() {
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(tick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    actions.calendar.updateToday();
    actions.lock.notePresence();
  }

  function catchUp() {
    tick();
    actions.phone.checkSpace();
    actions.importing.scan();
    // Starts Android's speech engine, and notices voices that came or went.
    device.speech.loadVoices();
  }

  function onLeave() {
    clearTimeout(minuteTimer);
    phone.setState({ isActive: false });
    actions.sound.pause();
    actions.recording.interrupt();
    actions.captions.save();
    actions.lock.notePresence();
  }

  function onReturn() {
    actions.lock.lockIfLongAway();
    phone.setState(({ returns }) => ({ isActive: true, returns: returns + 1 }));
    actions.captions.save();
    catchUp();
  }

  function start() {
    actions.lock.forgetUnusedCode();
    actions.ownFiles.clearUnfinished();
    actions.adding.resumeInterruptedPick();
    catchUp();
    const unsubscribe = device.presence.subscribe({ onLeave, onReturn });
    return () => {
      unsubscribe();
      clearTimeout(minuteTimer);
      actions.importing.stopWatching();
      actions.sound.stop();
    };
  }

  return { start };
}
