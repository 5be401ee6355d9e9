import { useWording } from "../../contexts/look";
import { useSetting } from "../../contexts/services";
import Section from "./Section";
import SettingStepper from "./SettingStepper";
import SettingSwitch from "./SettingSwitch";

export default function SlideshowSection() {
  const { t } = useWording();
  const autoAdvance = useSetting("autoAdvance");

  return (
    <Section title={t("settings.sections.slideshow")}>
      <SettingSwitch name="autoSpeak" />
      <SettingSwitch name="soundOnTapOnly" hasDetail />
      <SettingSwitch name="autoAdvance" />
      {autoAdvance && <SettingStepper name="advanceSec" unit="seconds" />}
    </Section>
  );
}
