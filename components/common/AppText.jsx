import { Text } from "react-native";
import { colors, typeScale } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { scaledType } from "./scaledType";

/** `maxScale` is for text in a fixed grid, or text that is large already. */
export default function AppText({
  type = "body",
  color = colors.text,
  isCentered,
  maxScale,
  style,
  ...rest
}) {
  const { textScale, wording } = useLook();
  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage={wording.language}
      android_hyphenationFrequency="normal"
      style={[
        scaledType(typeScale[type], textScale, maxScale),
        { color, textAlign: isCentered ? "center" : undefined },
        style
      ]}
      {...rest}
    />
  );
}
