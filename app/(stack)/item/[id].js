export { default } from "../../../components/Item/ItemScreen";
