import { useState } from "react";
import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import { useKeepAwake } from "../../contexts/useKeepAwake";
import AppText from "../common/AppText";
import Progress from "../common/Progress";
import Dialog from "../Modal/Dialog";
import ChoiceList from "../Rows/ChoiceList";
import FileSummary from "./FileSummary";

/** One dialog for every stage, since iOS can't open one while another closes. */
export default function TransferDialog({ transfer: { stage, progress, summary, reason, unread } }) {
  const { t } = useWording();
  const { transfer } = useActions();
  const [replaceMine, setReplaceMine] = useState(false);
  const isWorking = progress !== undefined;
  const isAsking = stage === "preview";
  const title = t(`transfer.stage.${stage}`);
  useKeepAwake("transfer", isWorking);

  return (
    <Dialog
      title={title}
      cancelText={t(isWorking || isAsking ? "common.cancel" : "common.close")}
      confirm={
        isAsking && { text: t("transfer.accept"), onPress: () => transfer.accept({ replaceMine }) }
      }
      onCancel={transfer.dismiss}
    >
      {isWorking && <Progress label={title} share={progress} />}
      {summary && <FileSummary {...summary} />}
      {isAsking && (
        <AppText isCentered>
          {summary.contested > 0
            ? t("transfer.contested", { count: summary.contested })
            : t("transfer.merges")}
        </AppText>
      )}
      {isAsking && summary.contested > 0 && (
        <ChoiceList
          label={t("transfer.contested", { count: summary.contested })}
          options={[
            { value: false, text: t("transfer.keepMine") },
            { value: true, text: t("transfer.useTheirs") }
          ]}
          value={replaceMine}
          onChange={setReplaceMine}
        />
      )}
      {(reason || unread) && (
        <AppText role="alert" isCentered>
          {reason ? t(`errors.${reason}`) : t("transfer.unread", { count: unread })}
        </AppText>
      )}
    </Dialog>
  );
}
