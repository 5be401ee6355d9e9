export { default } from "../../components/Lock/UnlockScreen";
