export { default } from "../../components/FirstRun/LanguagePage";
