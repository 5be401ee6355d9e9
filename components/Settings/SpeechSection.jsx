import { useWording } from "../../contexts/look";
import { useServices, useSetting } from "../../contexts/services";
import { useDeviceAnswer } from "../../contexts/useDeviceAnswer";
import { useSound } from "../../contexts/useSound";
import { voicesFor } from "../../utils/voices";
import Icon from "../common/Icon";
import ChoiceRow from "../Rows/ChoiceRow";
import Row from "../Rows/Row";
import Section from "./Section";
import SettingStepper from "./SettingStepper";

export default function SpeechSection() {
  const { t, language } = useWording();
  const { actions, device } = useServices();
  const sound = useSound();
  const installed = useDeviceAnswer(device.speech.loadVoices);
  const voices = voicesFor(installed ?? [], language).map((voice, index) => ({
    value: voice.id,
    text: voice.name ?? t("settings.numberedVoice", { number: index + 1 }),
    detail: voice.needsInternet ? t("picture.needsInternet") : undefined
  }));

  return (
    <Section
      title={t("settings.sections.speech")}
      note={installed && voices.length === 0 && t("settings.noVoice")}
    >
      <ChoiceRow
        text={t("settings.voice")}
        options={[{ value: null, text: t("settings.defaultVoice") }, ...voices]}
        value={useSetting("voiceId")}
        onChange={(voiceId) => actions.settings.change({ voiceId })}
      />
      <SettingStepper name="speechRate" unit="times" />
      <Row text={t("settings.hearSample")} onPress={() => sound.say(t("settings.sample"))}>
        <Icon name="volume-high" />
      </Row>
    </Section>
  );
}
