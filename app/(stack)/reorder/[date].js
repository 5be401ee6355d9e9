import DayRoute from "../../../components/common/DayRoute";
import ReorderScreen from "../../../components/Day/ReorderScreen";

export default function Route() {
  return <DayRoute screen={ReorderScreen} />;
}
