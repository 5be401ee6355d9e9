export { default } from "../../components/FirstRun/AccessPage";
