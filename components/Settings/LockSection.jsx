import { useWording } from "../../contexts/look";
import { useServices, useSetting } from "../../contexts/services";
import { useDeviceAnswer } from "../../contexts/useDeviceAnswer";
import { open } from "../common/navigation";
import Row from "../Rows/Row";
import Section from "./Section";
import SettingSwitch from "./SettingSwitch";

export default function LockSection() {
  const { t } = useWording();
  const { actions, device } = useServices();
  const hasCode = useSetting("lockEnabled");
  const usesBiometrics = useSetting("biometricUnlock");
  const hasBiometrics = useDeviceAnswer(device.biometrics.isAvailable);

  const agreesTo = (step) =>
    actions.messages.confirm({
      title: t(`lock.${step}Question`),
      lines: [t(`lock.${step}Warning`)],
      confirmText: t(`lock.${step}Confirm`)
    });

  async function setBiometrics(biometricUnlock) {
    if (!biometricUnlock || (await agreesTo("biometrics")))
      actions.settings.change({ biometricUnlock });
  }

  async function removeCode() {
    if (await agreesTo("remove")) actions.lock.removeCode();
  }

  return (
    <Section title={t("settings.sections.lock")} note={t("lock.note")}>
      <Row
        icon="key-outline"
        text={t(hasCode ? "lock.change" : "lock.set")}
        onPress={() => open("/code")}
      />
      {hasCode && (hasBiometrics || usesBiometrics) && (
        <SettingSwitch name="biometricUnlock" onChange={setBiometrics} />
      )}
      {hasCode && <SettingSwitch name="autoLock" />}
      {hasCode && <Row icon="key-remove" text={t("lock.remove")} onPress={removeCode} />}
    </Section>
  );
}
