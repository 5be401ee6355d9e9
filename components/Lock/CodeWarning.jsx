import { useState } from "react";
import { useWording } from "../../contexts/look";
import BackUpRow from "../Backup/BackUpRow";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import Tick from "../common/Tick";
import Row from "../Rows/Row";
import RowGroup from "../Rows/RowGroup";

/** The tick keeps playing with the keys from setting a code that nobody knows. */
export default function CodeWarning({ confirmText, onConfirm }) {
  const { t } = useWording();
  const [isUnderstood, setIsUnderstood] = useState(false);

  return (
    <EmptyState icon="key-alert-outline" title={t("lock.warningTitle")} hint={t("lock.warning")}>
      <RowGroup>
        <BackUpRow />
        <Row
          testID="understood"
          role="checkbox"
          aria-checked={isUnderstood}
          text={t("lock.understood")}
          onPress={() => setIsUnderstood(!isUnderstood)}
        >
          <Tick isOn={isUnderstood} />
        </Row>
      </RowGroup>
      <ActionButton
        testID="confirm"
        tone="main"
        icon="lock-outline"
        text={confirmText}
        disabled={!isUnderstood}
        onPress={onConfirm}
      />
    </EmptyState>
  );
}
