import Tick from "../common/Tick";
import Row from "./Row";
import RowGroup from "./RowGroup";

/** `options` are `{ value, text, detail? }`. */
export default function ChoiceList({ label, options, value, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map(({ value: offered, ...words }) => (
        <Row
          key={String(offered)}
          role="radio"
          aria-checked={offered === value}
          onPress={() => onChange(offered)}
          {...words}
        >
          <Tick isOn={offered === value} />
        </Row>
      ))}
    </RowGroup>
  );
}
