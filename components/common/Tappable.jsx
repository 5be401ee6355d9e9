import { use } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, TARGET } from "../../constants/theme";
import { InSightContext } from "../../contexts/inSight";
import { useWording } from "../../contexts/look";
import { useServices } from "../../contexts/services";

/**
 * While locked, a tap soon after another is taken for a slip. The pause is shared by all
 * controls, so it also catches a tap that carries over onto a new screen.
 */
function isSlip({ settings, touch }) {
  const { locked, tapPauseSec } = settings.getState();
  if (!locked) return false;
  const now = performance.now();
  if (now - touch.getState().lastTapAt < tapPauseSec * 1000) return true;
  touch.setState({ lastTapAt: now });
  return false;
}

/** Every control is one of these. */
export default function Tappable({
  label,
  role = "button",
  isRepeatable,
  onPress,
  style,
  children,
  ...rest
}) {
  // There are none on the error screen.
  const services = useServices();
  const { language } = useWording();
  const isInSight = use(InSightContext);

  function press() {
    if (services && !isRepeatable && isSlip(services.stores)) return;
    services?.device.haptics.tick();
    onPress();
  }

  return (
    <TouchableRipple
      borderless
      focusable={isInSight}
      role={role}
      aria-label={label}
      accessibilityLanguage={language}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={press}
      style={[styles.target, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // A tap that began on a picture would be lost if the picture were replaced under the finger.
  target: { minWidth: TARGET, minHeight: TARGET, pointerEvents: "box-only" },
  disabled: { opacity: 0.4 }
});
