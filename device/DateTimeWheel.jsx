import DateTimePicker from "@react-native-community/datetimepicker";
import { millisecondsInMinute } from "date-fns/constants";
import { useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";

const noonOf = (day) => new Date(`${day}T12:00:00Z`);

const ANY_DAY = Date.UTC(2000, 0, 1);

// All in UTC, so that neither travel nor a clock change can move the chosen value.
const MODES = {
  date: { toDate: noonOf, fromDate: (date) => date.toISOString().slice(0, 10) },
  time: {
    toDate: (minute) => new Date(ANY_DAY + minute * millisecondsInMinute),
    fromDate: (date) => date.getUTCHours() * 60 + date.getUTCMinutes()
  }
};

/** A day or a minute of the day. On iOS a wheel in place; on Android a dialog, until `onClose`. */
export default function DateTimeWheel({ mode, value, min, max, language, labels, ...handlers }) {
  // Android opens its dialog anew whenever a handler changes.
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });

  const close = useCallback(() => latest.current.onClose(), []);
  const change = useCallback(
    (_event, date) => {
      if (Platform.OS === "android") latest.current.onClose();
      latest.current.onChange(MODES[mode].fromDate(date));
    },
    [mode]
  );

  return (
    <DateTimePicker
      mode={mode}
      value={MODES[mode].toDate(value)}
      minimumDate={min && noonOf(min)}
      maximumDate={max && noonOf(max)}
      timeZoneName="UTC"
      accessibilityLabel={labels.field}
      onValueChange={change}
      onDismiss={close}
      {...Platform.select({
        ios: {
          display: "spinner",
          themeVariant: "light",
          locale: language === "en" ? "en-GB" : language
        },
        android: {
          is24Hour: true,
          firstDayOfWeek: 1,
          positiveButton: { label: labels.confirm },
          negativeButton: { label: labels.cancel }
        }
      })}
    />
  );
}
