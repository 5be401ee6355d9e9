import { useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, useWindowDimensions } from "react-native";
import { MD3LightTheme, ThemeProvider } from "react-native-paper";
import { colors } from "../constants/theme";
import { wordingFor } from "../locales/wording";
import { LookContext } from "./look";

const TABLET_SIDE = 600;
const SHORT_HEIGHT = 700;
const NARROW_WIDTH = 360;
// Below this, large text leaves no room for anything beside it.
const CRAMPED_WIDTH = 240;

const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.main,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.chip,
    onSurface: colors.text,
    outlineVariant: colors.chip
  }
};

export default function LookProvider({ device, language, children }) {
  const { width, height } = useWindowDimensions();
  const textScale = device.screen.useTextScale();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const listener = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsMotionReduced);
    return () => listener.remove();
  }, []);

  const look = useMemo(
    () => ({
      wording: wordingFor(language),
      width,
      height,
      isWide: width > height,
      isTablet: Math.min(width, height) >= TABLET_SIDE,
      isShort: height < SHORT_HEIGHT,
      isNarrow: width < NARROW_WIDTH,
      isCramped: width / textScale <= CRAMPED_WIDTH,
      textScale,
      isMotionReduced
    }),
    [language, width, height, textScale, isMotionReduced]
  );

  return (
    <LookContext value={look}>
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </LookContext>
  );
}
