import { FIRST_DAY } from "../../constants/limits";
import { useWording } from "../../contexts/look";
import { useAppStore, useServices, useSetting, useToday } from "../../contexts/services";
import { lastDay, mondayOf, monthOf, shiftDay, shiftMonth } from "../../utils/days";

const VIEWS = {
  month: {
    startOf: (day) => `${monthOf(day)}-01`,
    shift: (start, count) => `${shiftMonth(start, count)}-01`,
    titleOf: (wording, start) => wording.month(start)
  },
  week: {
    startOf: mondayOf,
    shift: (start, count) => shiftDay(start, 7 * count),
    titleOf: (wording, start, today) => wording.range(start, shiftDay(start, 6), today)
  }
};

/** The month or week on the home screen, and the ways to move it. */
export function usePeriod() {
  const { actions, device } = useServices();
  const wording = useWording();
  const view = useSetting("defaultView");
  const today = useToday();
  const { startOf, shift, titleOf } = VIEWS[view];
  const start = useAppStore("calendar", ({ shownDay }) => startOf(shownDay));

  const canStep = (count) => (count < 0 ? start > FIRST_DAY : shift(start, 1) <= lastDay(today));

  function show(day) {
    actions.calendar.show(startOf(day) === startOf(today) ? today : day);
    device.screen.announce(titleOf(wording, startOf(day), today));
  }

  return {
    view,
    start,
    holdsToday: start === startOf(today),
    title: () => titleOf(wording, start, today),
    canStep,
    step: (count) => canStep(count) && show(shift(start, count)),
    show
  };
}
