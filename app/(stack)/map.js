export { default } from "../../components/Map/MapScreen";
