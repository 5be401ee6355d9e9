import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import DevPhone from "./DevPhone";
import { startPhone } from "./phone/startPhone";

const device = startPhone();

registerRootComponent(() => <DevPhone device={device} />);
