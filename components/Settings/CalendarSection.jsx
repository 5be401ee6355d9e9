import { WEEKDAY_COLORS } from "../../constants/weekdayColors";
import { useWording } from "../../contexts/look";
import { useActions, useSetting } from "../../contexts/services";
import ChoiceRow from "../Rows/ChoiceRow";
import Section from "./Section";
import { useLanguageChoice } from "./useLanguageChoice";

export default function CalendarSection() {
  const { t } = useWording();
  const { settings } = useActions();

  return (
    <Section title={t("settings.sections.calendar")}>
      <ChoiceRow icon="translate" text={t("settings.language")} {...useLanguageChoice()} />
      <ChoiceRow
        icon="palette-outline"
        text={t("settings.weekdayColors")}
        options={Object.keys(WEEKDAY_COLORS).map((value) => ({
          value,
          text: t(`settings.schemes.${value}`),
          detail: t(`settings.schemes.${value}Detail`)
        }))}
        value={useSetting("weekdayColors")}
        onChange={(weekdayColors) => settings.change({ weekdayColors })}
      />
    </Section>
  );
}
