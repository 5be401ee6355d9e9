import { useState } from "react";
import { useWording } from "../../contexts/look";
import { useActions, useToday } from "../../contexts/services";
import RowGroup from "../Rows/RowGroup";
import WhenRow from "../Rows/WhenRow";
import SettingSwitch from "../Settings/SettingSwitch";
import QuestionPage from "./QuestionPage";

export default function StartDatePage() {
  const { t, language } = useWording();
  const { settings } = useActions();
  const today = useToday();
  const [startDate, setStartDate] = useState(today);

  return (
    <QuestionPage
      number={3}
      icon="calendar-start-outline"
      title={t("firstRun.startTitle")}
      text={t("firstRun.startWhy")}
      next={{
        text: t("firstRun.finish"),
        onPress: () => settings.change({ language, startDate, firstRunDone: true })
      }}
    >
      <RowGroup>
        <WhenRow
          mode="date"
          text={t("settings.startDate")}
          value={startDate}
          max={today}
          onChange={setStartDate}
        />
        <SettingSwitch name="includeScreenshots" hasDetail />
      </RowGroup>
    </QuestionPage>
  );
}
