import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import ActionButton from "../common/ActionButton";
import { open } from "../common/navigation";
import ChoiceList from "../Rows/ChoiceList";
import { useLanguageChoice } from "../Settings/useLanguageChoice";
import QuestionPage from "./QuestionPage";

export default function LanguagePage() {
  const { t } = useWording();
  const { transfer } = useActions();

  return (
    <QuestionPage
      number={1}
      icon="calendar-heart"
      title={t("firstRun.welcome")}
      text={t("firstRun.chooseLanguage")}
      next={{ text: t("common.continue"), onPress: () => open("/access") }}
    >
      <ChoiceList label={t("settings.language")} {...useLanguageChoice()} />
      <ActionButton
        testID="restore"
        tone="plain"
        icon="tray-arrow-down"
        text={t("backup.restore")}
        onPress={transfer.restore}
      />
    </QuestionPage>
  );
}
