import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import DevPhone from "./DevPhone";
import { controls } from "./phone/controls";
import { createDevice } from "./phone/createDevice";
import { powerOn } from "./phone/powerOn";

const poweredOn = powerOn();
const device = createDevice(poweredOn);

window.phone = Object.fromEntries(
  Object.entries(controls(device)).map(([name, control]) => [
    name,
    (...args) => poweredOn.then(() => control(...args))
  ])
);

registerRootComponent(() => <DevPhone device={device} />);
