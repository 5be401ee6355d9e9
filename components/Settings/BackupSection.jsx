import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import BackUpRow from "../Backup/BackUpRow";
import Row from "../Rows/Row";
import Section from "./Section";

export default function BackupSection() {
  const { t } = useWording();
  const { transfer } = useActions();
  return (
    <Section title={t("settings.sections.backup")} note={t("backup.private")}>
      <BackUpRow />
      <Row
        testID="restore"
        icon="tray-arrow-down"
        text={t("backup.restore")}
        detail={t("backup.restoreDetail")}
        onPress={transfer.restore}
      />
    </Section>
  );
}
