import { useState } from "react";
import { useActions } from "../../contexts/services";
import AppText from "../common/AppText";
import Dialog from "./Dialog";

export default function Question({ title, lines, confirmText }) {
  const { messages } = useActions();
  const [isYes, setIsYes] = useState(null);

  return (
    <Dialog
      title={title}
      isVisible={isYes === null}
      confirm={{ text: confirmText, onPress: () => setIsYes(true) }}
      onCancel={() => setIsYes(false)}
      // iOS can't present anything else while a dialog is closing.
      onHidden={() => messages.answer(isYes)}
    >
      {lines.map((line) => (
        <AppText key={line} isCentered>
          {line}
        </AppText>
      ))}
    </Dialog>
  );
}
