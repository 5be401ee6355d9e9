import App from "../App";
import Drawer from "./drawer/Drawer";
import SystemPicker from "./phone/SystemPicker";

export default function DevPhone({ device }) {
  return (
    <>
      <Drawer />
      <div className="phone-app">
        <App device={device} />
      </div>
      <SystemPicker />
    </>
  );
}
