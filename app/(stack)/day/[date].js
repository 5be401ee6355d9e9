import DayRoute from "../../../components/common/DayRoute";
import DayScreen from "../../../components/Day/DayScreen";

export default function Route() {
  return <DayRoute screen={DayScreen} />;
}
