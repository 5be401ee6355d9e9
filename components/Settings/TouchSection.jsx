import { useWording } from "../../contexts/look";
import Section from "./Section";
import SettingStepper from "./SettingStepper";
import SettingSwitch from "./SettingSwitch";

export default function TouchSection() {
  const { t } = useWording();
  return (
    <Section title={t("settings.sections.touch")}>
      <SettingStepper name="tapPauseSec" unit="seconds" />
      <SettingSwitch name="swipes" hasDetail />
    </Section>
  );
}
