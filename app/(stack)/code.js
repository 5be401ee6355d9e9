export { default } from "../../components/Lock/CodeSetupScreen";
