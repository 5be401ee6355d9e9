import { useState } from "react";
import { useWording } from "../../contexts/look";
import Dialog from "../Modal/Dialog";
import RowGroup from "../Rows/RowGroup";
import WhenRow from "../Rows/WhenRow";

/** Asks for a day and a time, and stays open unless `onConfirm` resolves to true. */
export default function WhenDialog({ title, confirmText, onConfirm, onClose, ...initial }) {
  const { t } = useWording();
  const [day, setDay] = useState(initial.day);
  const [minute, setMinute] = useState(initial.minute);
  const [isSaving, setIsSaving] = useState(false);

  async function confirm() {
    setIsSaving(true);
    if (await onConfirm({ day, minute })) onClose();
    else setIsSaving(false);
  }

  return (
    <Dialog
      title={title}
      confirm={{ text: confirmText, disabled: isSaving, onPress: confirm }}
      onCancel={onClose}
    >
      <RowGroup>
        <WhenRow mode="date" text={t("when.date")} value={day} onChange={setDay} />
        <WhenRow mode="time" text={t("when.time")} value={minute} onChange={setMinute} />
      </RowGroup>
    </Dialog>
  );
}
