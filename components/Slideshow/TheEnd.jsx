import { useWording } from "../../contexts/look";
import ButtonRow from "../common/ButtonRow";
import EmptyState from "../common/EmptyState";

const iconSize = 36;

export default function TheEnd({ onAgain, onDone }) {
  const { t } = useWording();
  return (
    <EmptyState icon="flag-checkered" title={t("slideshow.end")}>
      <ButtonRow
        first={{
          tone: "main",
          icon: "replay",
          iconSize,
          text: t("slideshow.again"),
          onPress: onAgain
        }}
        second={{ icon: "check", iconSize, text: t("common.done"), onPress: onDone }}
      />
    </EmptyState>
  );
}
