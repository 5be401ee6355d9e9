import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors } from "../../constants/theme";

export default function Icon({ name, size = 26, color = colors.text, ...rest }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} {...rest} />;
}
