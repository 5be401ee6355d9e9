import { useState } from "react";
import Dialog from "../Modal/Dialog";
import ChoiceList from "./ChoiceList";
import Row from "./Row";

/** Shows the current choice, and opens the others in a dialog. */
export default function ChoiceRow({ icon, text, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value) ?? options[0];

  function choose(next) {
    setIsOpen(false);
    onChange(next);
  }

  return (
    <>
      <Row
        icon={icon}
        text={text}
        detail={chosen.text}
        label={`${text}, ${chosen.text}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={text} onCancel={() => setIsOpen(false)}>
          <ChoiceList label={text} options={options} value={chosen.value} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
