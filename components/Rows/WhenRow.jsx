import { useState } from "react";
import { FIRST_DAY } from "../../constants/limits";
import { useWording } from "../../contexts/look";
import { useDevice, useToday } from "../../contexts/services";
import { lastDay } from "../../utils/days";
import Icon from "../common/Icon";
import Row from "./Row";

/** A day (`mode="date"`) or a minute of the day (`mode="time"`), set with the phone's own picker. */
export default function WhenRow({ mode, text, value, max, onChange }) {
  const wording = useWording();
  const { DateTimeWheel } = useDevice();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { t } = wording;
  const isDate = mode === "date";
  const shown = isDate ? `${wording.weekday(value)} ${wording.date(value)}` : wording.time(value);

  return (
    <>
      <Row
        icon={isDate ? "calendar-outline" : "clock-outline"}
        text={text}
        detail={shown}
        label={`${text}, ${shown}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
      </Row>
      {isOpen && (
        <DateTimeWheel
          mode={mode}
          value={value}
          {...(isDate && { min: FIRST_DAY, max: max ?? lastDay(today) })}
          language={wording.language}
          labels={{ field: text, confirm: t("common.done"), cancel: t("common.cancel") }}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
