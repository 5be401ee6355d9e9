export { default } from "../../components/Calendar/HomeScreen";
