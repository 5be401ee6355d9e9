import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import { goBack } from "../common/navigation";
import Screen from "../common/Screen";
import TitleBar from "../Header/TitleBar";
import CodeWarning from "./CodeWarning";
import Keypad from "./Keypad";

export default function CodeSetupScreen() {
  const { t } = useWording();
  const { lock, messages } = useActions();
  const { purpose } = useLocalSearchParams();
  const [code, setCode] = useState(null);
  const [isRepeated, setIsRepeated] = useState(false);
  const [note, setNote] = useState(purpose === "replaceLost" ? "lock.lost" : null);
  const thenLock = purpose === "lock";

  function enter(entered) {
    const differs = code !== null && entered !== code;
    setNote(differs ? "lock.mismatch" : null);
    setIsRepeated(entered === code);
    setCode(differs ? null : entered);
  }

  async function save() {
    // Locking closes this route by itself.
    if (!(await lock.setCode(code, { thenLock })) || thenLock) return;
    messages.notify("lock.saved");
    goBack();
  }

  return (
    <Screen header={<TitleBar title={t("lock.code")} />}>
      {isRepeated ? (
        <CodeWarning
          confirmText={t(thenLock ? "lock.saveAndLock" : "lock.save")}
          onConfirm={save}
        />
      ) : (
        <Keypad
          prompt={t(code === null ? "lock.choose" : "lock.repeat")}
          message={note && t(note)}
          onCode={enter}
        />
      )}
    </Screen>
  );
}
