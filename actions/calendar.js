import { FIRST_DAY, MINUTES_IN_DAY } from "../constants/limits";
import { isInCalendar, lastDay } from "../utils/days";
import { clamp } from "../utils/lists";
import { Refusal } from "../utils/Refusal";
import { wallClockIn } from "../utils/wallClock";

export function createCalendar({ device, database, stores: { calendar } }) {
  const wallClock = () => wallClockIn(device.locale.timeZone());

  const refresh = () => calendar.setState(({ revision }) => ({ revision: revision + 1 }));

  /** A write that the screens should show. */
  const change = (write) => database.write(write).finally(refresh);

  const show = (day) =>
    calendar.setState(({ today }) => ({ shownDay: clamp(day, FIRST_DAY, lastDay(today)) }));

  function updateToday() {
    const { today, shownDay } = calendar.getState();
    const { day } = wallClock()(Date.now());
    if (day !== today)
      calendar.setState({ today: day, shownDay: shownDay === today ? day : shownDay });
  }

  function requireInRange({ day, minute }) {
    const isMinute = Number.isInteger(minute) && minute >= 0 && minute < MINUTES_IN_DAY;
    if (!isMinute || !isInCalendar(day, calendar.getState().today)) throw new Refusal("dateRange");
  }

  return { wallClock, refresh, change, show, updateToday, requireInRange };
}
