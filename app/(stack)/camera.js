export { default } from "../../components/Camera/CameraScreen";
