import { state } from "./state";

const check = async (name) => state.getState().access[name];

export const permissions = {
  check,
  /** The person says yes, unless the drawer has answered already. */
  async request(name) {
    if ((await check(name)) === "unasked") {
      state.setState(({ access }) => ({ access: { ...access, [name]: "granted" } }));
    }
    return check(name);
  },
  async openSettings() {
    document.querySelector(".phone-drawer details").open = true;
  }
};
