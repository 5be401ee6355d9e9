import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import AppText from "../common/AppText";
import { open } from "../common/navigation";
import QuestionPage from "./QuestionPage";

export default function AccessPage() {
  const { t } = useWording();
  const { phone } = useActions();

  async function ask() {
    await phone.askForLibrary();
    open("/start-date");
  }

  return (
    <QuestionPage
      number={2}
      icon="image-multiple-outline"
      title={t("firstRun.accessTitle")}
      text={t("firstRun.accessWhy")}
      next={{ text: t("common.continue"), onPress: ask }}
    >
      <AppText isCentered>{t("firstRun.accessPromise")}</AppText>
    </QuestionPage>
  );
}
