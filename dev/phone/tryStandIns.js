import { createElement } from "react";
import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";
import LookProvider from "../../contexts/LookProvider";
import { measure } from "./measure";
import { allAccess, FACTORY_STATE, state } from "./state";

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Runs one contract case against the stand-ins, on a phone with an empty library. */
export async function tryStandIns(device, run) {
  const { phone } = window;
  await phone.deleteAssets((await phone.listAssets()).map((asset) => asset.id));
  state.setState({ ...FACTORY_STATE, isStarted: true, access: allAccess("granted") });

  const stage = document.body.appendChild(document.createElement("div"));
  stage.style = "position: fixed; inset: 0";
  const root = createRoot(stage);
  let key = 0;

  function mount(component, props) {
    const element = createElement(component, { ...props, key: ++key });
    flushSync(() => root.render(createElement(LookProvider, { device, language: "en" }, element)));
  }

  async function press(testID, index) {
    const find = () => stage.querySelectorAll(`[data-testid=${testID}]`)[index];
    while (!find()) await wait(10);
    find().click();
  }

  function turnWheel(_mode, text) {
    const input = stage.querySelector("input");
    // React hears of a value only when it is set past React's own setter.
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, "value").set.call(input, text);
    input.dispatchEvent(new Event("input", { bubbles: true }));
  }

  try {
    return await run({ device, phone, measure, wait, mount, press, turnWheel });
  } finally {
    root.unmount();
    stage.remove();
  }
}
