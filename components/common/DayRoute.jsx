import { Redirect, useLocalSearchParams } from "expo-router";
import { useToday } from "../../contexts/services";
import { isInCalendar } from "../../utils/days";

/** Gives a screen the route's day, once that is known to be one. */
export default function DayRoute({ screen: DayScreen }) {
  const { date } = useLocalSearchParams();
  const today = useToday();
  if (!isInCalendar(date, today)) return <Redirect href="/" />;
  return <DayScreen key={date} day={date} />;
}
