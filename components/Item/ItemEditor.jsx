import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import ActionButton from "../common/ActionButton";
import CaptionField from "./CaptionField";
import ItemLayout from "./ItemLayout";
import PlanRows from "./PlanRows";
import { useTyping } from "./useTyping";
import VoiceControls from "./VoiceControls";

export default function ItemEditor({ item, sound, onPrevious, onNext }) {
  const { t } = useWording();
  const { captions, recording } = useActions();
  const { fieldProps, scrollProps, keepKeyboard } = useTyping();

  const finishWork = useCallback(() => {
    captions.save();
    recording.stop();
  }, [captions, recording]);
  useFocusEffect(useCallback(() => finishWork, [finishWork]));

  const step = (go) =>
    go &&
    (() => {
      finishWork();
      go();
      keepKeyboard();
    });

  return (
    <ItemLayout
      item={item}
      soundOwner={sound.owner}
      pictureShare={0.28}
      scrollProps={scrollProps}
      onPrevious={step(onPrevious)}
      onNext={step(onNext)}
    >
      <CaptionField item={item} onSpeak={sound.say} {...fieldProps} />
      {item.kind === "photo" ? (
        <VoiceControls key={item.id} item={item} />
      ) : (
        <ActionButton
          icon={sound.isSounding ? "stop" : "play"}
          text={t(sound.isSounding ? "voice.stop" : "item.playVideo")}
          onPress={sound.isSounding ? sound.stop : () => sound.tell(item, { speakCaption: false })}
        />
      )}
      <PlanRows item={item} />
    </ItemLayout>
  );
}
