export { default } from "../../components/Coming/ComingScreen";
