import { StyleSheet, View } from "react-native";
import { RECORDING_SEC } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useActions, useAppStore } from "../../contexts/services";
import { useAccess } from "../../contexts/useAccess";
import { useKeepAwake } from "../../contexts/useKeepAwake";
import { useSound } from "../../contexts/useSound";
import { duration } from "../../locales/wording";
import ActionButton from "../common/ActionButton";
import Banner from "../common/Banner";
import ElapsedTime from "../common/ElapsedTime";
import SystemSettingsButton from "../common/SystemSettingsButton";

export default function VoiceControls({ item }) {
  const { wording, isNarrow } = useLook();
  const { t } = wording;
  const { recording, messages } = useActions();
  const sound = useSound();
  const take = useAppStore("work", (work) =>
    work.recording?.itemId === item.id ? work.recording : null
  );
  const isRefused = useAccess("microphone") === "refused";
  useKeepAwake("recording", Boolean(take));

  const agreesTo = (action) =>
    messages.confirm({
      title: t(`voice.${action}Question`),
      lines: [t(`voice.${action}Warning`)],
      confirmText: t(`voice.${action}Confirm`)
    });

  async function record() {
    if (!item.audioUri || (await agreesTo("replace"))) recording.start(item.id);
  }

  async function discard() {
    if (await agreesTo("delete")) recording.remove(item.id);
  }

  return (
    <>
      <View style={styles.row}>
        <ActionButton
          testID="record"
          tone={take ? "live" : "soft"}
          icon={take ? "stop" : "microphone"}
          text={t(take ? "voice.stop" : "voice.record")}
          label={t(take ? "voice.stopRecording" : "voice.record")}
          disabled={isRefused}
          onPress={take ? recording.stop : record}
          style={styles.record}
        />
        {take && (
          <ElapsedTime
            startedAt={take.startedAt}
            limitSec={RECORDING_SEC}
            isCentered
            style={styles.beside}
          />
        )}
        {!take && item.audioUri && (
          <>
            <ActionButton
              icon={sound.isSounding ? "stop" : "play"}
              text={isNarrow ? undefined : duration(Math.ceil(item.audioDurationSec))}
              label={t(sound.isSounding ? "voice.stop" : "voice.play")}
              onPress={sound.isSounding ? sound.stop : () => sound.playRecording(item)}
              style={styles.beside}
            />
            <ActionButton icon="trash-can-outline" label={t("voice.delete")} onPress={discard} />
          </>
        )}
      </View>
      {isRefused && (
        <Banner icon="microphone-off" text={t("errors.microphone")}>
          <SystemSettingsButton style={styles.beside} />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.tight },
  record: { flexGrow: 2 },
  beside: { flexGrow: 1 }
});
