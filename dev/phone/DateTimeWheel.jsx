const MODES = {
  date: { toText: (day) => day, fromInput: (input) => input.value },
  time: {
    toText: (minute) => new Date(minute * 60_000).toISOString().slice(11, 16),
    fromInput: (input) => input.valueAsNumber / 60_000
  }
};

const STYLE = {
  minHeight: 56,
  margin: "0 20px 12px",
  padding: "0 12px",
  boxSizing: "border-box",
  font: "18px Inter_400Regular"
};

/** Like a phone's picker, it never reports a value outside its range. */
export default function DateTimeWheel({ mode, value, min, max, labels, onChange }) {
  const { toText, fromInput } = MODES[mode];
  return (
    <input
      type={mode}
      aria-label={labels.field}
      required
      min={min}
      max={max}
      defaultValue={toText(value)}
      onChange={({ target }) => target.validity.valid && onChange(fromInput(target))}
      style={STYLE}
    />
  );
}
