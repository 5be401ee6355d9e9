import { useState } from "react";
import { useWording } from "../../contexts/look";
import { useActions, useToday } from "../../contexts/services";
import { shiftDay } from "../../utils/days";
import Row from "../Rows/Row";
import SwitchRow from "../Rows/SwitchRow";
import ItemLinks from "./ItemLinks";
import WhenDialog from "./WhenDialog";

export default function PlanRows({ item }) {
  const { t, date, time } = useWording();
  const { editing, messages } = useActions();
  const today = useToday();
  const [dialog, setDialog] = useState(null);
  const when = `${date(item.calendarDate)}, ${time(item.shownTime)}`;
  // A picture that was taken on its day shows what happened, which can't be cancelled.
  const isPlan = item.calendarDate > today || item.source === "library" || item.cancelled === 1;

  async function copy(to) {
    const isCopied = await editing.copy(item.id, to);
    if (isCopied) messages.notify("item.copied", { date: date(to.day) });
    return isCopied;
  }

  const dialogs = {
    move: {
      title: t("when.change"),
      confirmText: t("common.save"),
      day: item.calendarDate,
      onConfirm: (to) => editing.move(item.id, to)
    },
    copy: {
      title: t("item.copy"),
      confirmText: t("item.copyConfirm"),
      day: shiftDay(today, 1),
      onConfirm: copy
    }
  };

  return (
    <>
      <ItemLinks item={item}>
        <Row
          icon="calendar-clock-outline"
          text={when}
          label={`${t("when.change")}, ${when}`}
          onPress={() => setDialog("move")}
        />
        <Row icon="content-copy" text={t("item.copy")} onPress={() => setDialog("copy")} />
        {isPlan && (
          <SwitchRow
            icon="close-circle-outline"
            text={t("item.cancelled")}
            isOn={item.cancelled === 1}
            onChange={(isOn) => editing.setCancelled(item.id, isOn)}
          />
        )}
      </ItemLinks>
      {dialog && (
        <WhenDialog {...dialogs[dialog]} minute={item.shownTime} onClose={() => setDialog(null)} />
      )}
    </>
  );
}
