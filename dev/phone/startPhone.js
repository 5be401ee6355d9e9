import { controls } from "./controls";
import { createDevice } from "./createDevice";
import { powerOn } from "./powerOn";

/** Sets up `window.phone`, and gives the device to hand to the app. */
export function startPhone() {
  const poweredOn = powerOn();
  const device = createDevice(poweredOn);
  window.phone = Object.fromEntries(
    Object.entries(controls(device)).map(([name, control]) => [
      name,
      (...args) => poweredOn.then(() => control(...args))
    ])
  );
  return device;
}
