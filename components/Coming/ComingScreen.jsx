import { useLook } from "../../contexts/look";
import { useSetting, useToday } from "../../contexts/services";
import { useQuery } from "../../contexts/useQuery";
import { useSound } from "../../contexts/useSound";
import CardList from "../common/CardList";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";
import TitleBar from "../Header/TitleBar";
import PlanCard from "./PlanCard";

const DAYS_SHOWN = 100;

export default function ComingScreen() {
  const { wording, isWide, isTablet } = useLook();
  const today = useToday();
  const isLocked = useSetting("locked");
  const plans = useQuery("plans", today, DAYS_SHOWN);
  const sound = useSound();
  const { t } = wording;

  return (
    <Screen header={<TitleBar title={t("time.coming")} />}>
      {plans?.length === 0 ? (
        <EmptyState
          icon="calendar-blank-outline"
          title={t("coming.empty")}
          hint={!isLocked && t("coming.emptyHint")}
        />
      ) : (
        <CardList
          data={plans}
          columns={isWide || isTablet ? 2 : 1}
          renderCard={(plan) => <PlanCard plan={plan} today={today} onSpeak={sound.say} />}
        />
      )}
    </Screen>
  );
}
