import { useWording } from "../../contexts/look";
import { useActions, useSetting } from "../../contexts/services";
import Row from "../Rows/Row";

export default function BackUpRow() {
  const { t, date } = useWording();
  const { transfer } = useActions();
  const lastDay = useSetting("lastBackupOn");

  return (
    <Row
      testID="backup"
      icon="tray-arrow-up"
      text={t("backup.make")}
      detail={lastDay ? t("backup.last", { date: date(lastDay) }) : t("backup.never")}
      onPress={transfer.backUp}
    />
  );
}
