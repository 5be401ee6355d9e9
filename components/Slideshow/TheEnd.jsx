import { useWording } from "../../contexts/look";
import ActionButton from "../common/ActionButton";
import ButtonRow from "../common/ButtonRow";
import EmptyState from "../common/EmptyState";

export default function TheEnd({ onAgain, onDone }) {
  const { t } = useWording();
  return (
    <EmptyState icon="flag-checkered" title={t("slideshow.end")}>
      <ButtonRow>
        <ActionButton
          tone="main"
          icon="replay"
          iconSize={36}
          text={t("slideshow.again")}
          onPress={onAgain}
        />
        <ActionButton icon="check" iconSize={36} text={t("common.done")} onPress={onDone} />
      </ButtonRow>
    </EmptyState>
  );
}
