import { useState } from "react";
import { useWording } from "../../contexts/look";
import { useActions, useSetting, useToday } from "../../contexts/services";
import Dialog from "../Modal/Dialog";
import Row from "../Rows/Row";
import RowGroup from "../Rows/RowGroup";
import WhenRow from "../Rows/WhenRow";
import Section from "./Section";
import SettingSwitch from "./SettingSwitch";

export default function PicturesSection() {
  const { t, date } = useWording();
  const { settings } = useActions();
  const today = useToday();
  const startDate = useSetting("startDate");
  // Saved only when confirmed: a wheel that spins past 2010 mustn't import all since then.
  const [draft, setDraft] = useState(null);
  const text = t("settings.startDate");

  async function save() {
    if (await settings.change({ startDate: draft })) setDraft(null);
  }

  return (
    <>
      <Section title={t("settings.sections.pictures")} note={t("settings.picturesNote")}>
        <SettingSwitch name="autoImport" />
        <Row
          text={text}
          detail={date(startDate)}
          label={`${text}, ${date(startDate)}`}
          onPress={() => setDraft(startDate)}
        />
        <SettingSwitch name="includeScreenshots" />
      </Section>
      {draft && (
        <Dialog
          title={text}
          confirm={{ text: t("common.save"), onPress: save }}
          onCancel={() => setDraft(null)}
        >
          <RowGroup>
            <WhenRow
              mode="date"
              text={t("when.date")}
              value={draft}
              max={today}
              onChange={setDraft}
            />
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}
