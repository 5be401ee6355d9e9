import { session } from "./state";

document.addEventListener("visibilitychange", () =>
  session.setState({ isInForeground: !document.hidden })
);

export const presence = {
  subscribe: ({ onLeave, onReturn }) =>
    session.subscribe(({ isInForeground }, before) => {
      if (isInForeground === before.isInForeground) return;
      if (isInForeground) onReturn();
      else onLeave();
    })
};
