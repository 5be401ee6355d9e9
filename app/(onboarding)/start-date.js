export { default } from "../../components/FirstRun/StartDatePage";
