import DayRoute from "../../../components/common/DayRoute";
import SendScreen from "../../../components/Day/SendScreen";

export default function Route() {
  return <DayRoute screen={SendScreen} />;
}
