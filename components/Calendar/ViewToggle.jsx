import { useWording } from "../../contexts/look";
import { useActions, useSetting } from "../../contexts/services";
import ActionButton from "../common/ActionButton";
import Segments from "../common/Segments";

/** With `isCompact`, one button that leads to the other view. */
export default function ViewToggle({ isCompact, style }) {
  const { t } = useWording();
  const { settings } = useActions();
  const view = useSetting("defaultView");
  const options = [
    { value: "month", text: t("calendar.month"), icon: "calendar-month-outline" },
    { value: "week", text: t("calendar.week"), icon: "view-week-outline" }
  ];

  if (isCompact) {
    const { value, text, icon } = options.find((option) => option.value !== view);
    return (
      <ActionButton
        tone="plain"
        icon={icon}
        iconSize={28}
        label={text}
        onPress={() => settings.chooseView(value)}
      />
    );
  }
  return (
    <Segments
      label={t("calendar.view")}
      options={options}
      value={view}
      onChange={settings.chooseView}
      style={style}
    />
  );
}
