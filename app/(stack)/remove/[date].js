import DayRoute from "../../../components/common/DayRoute";
import RemoveScreen from "../../../components/Day/RemoveScreen";

export default function Route() {
  return <DayRoute screen={RemoveScreen} />;
}
