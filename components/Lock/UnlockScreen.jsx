import { useEffect, useState } from "react";
import { useWording } from "../../contexts/look";
import { useServices, useSetting } from "../../contexts/services";
import Screen from "../common/Screen";
import TitleBar from "../Header/TitleBar";
import Keypad from "./Keypad";

const TICK_MS = 250;

function useBlockedSeconds(lock) {
  const blockedUntil = useSetting("blockedUntil");
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const update = () => setSeconds(Math.ceil(lock.blockedMs() / 1000));
    update();
    const timer = setInterval(update, TICK_MS);
    return () => clearInterval(timer);
  }, [lock, blockedUntil]);
  return seconds;
}

/** The route closes by itself once the lock is open. */
export default function UnlockScreen() {
  const { t } = useWording();
  const { actions, device } = useServices();
  const { lock } = actions;
  const usesBiometrics = useSetting("biometricUnlock");
  const seconds = useBlockedSeconds(lock);
  const [complaint, setComplaint] = useState(null);

  async function submit(code) {
    const outcome = await lock.tryCode(code);
    const text = ["wrong", "unreadable"].includes(outcome) ? t(`lock.${outcome}`) : null;
    setComplaint(text);
    if (text) device.screen.announce(text);
  }

  const biometricsKey = {
    icon: "fingerprint",
    label: t("lock.biometrics"),
    onPress: () => lock.tryBiometrics({ prompt: t("lock.unlock"), cancel: t("common.cancel") })
  };

  return (
    <Screen header={<TitleBar title={t("lock.unlock")} />}>
      <Keypad
        prompt={t("lock.enter")}
        message={seconds > 0 ? t("lock.blocked", { count: seconds }) : complaint}
        disabled={seconds > 0}
        extraKey={usesBiometrics && biometricsKey}
        onCode={submit}
      />
    </Screen>
  );
}
