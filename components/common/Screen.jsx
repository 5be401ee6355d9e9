import { useFocusEffect } from "expo-router";
import { setStatusBarStyle } from "expo-status-bar";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii } from "../../constants/theme";
import { useWording } from "../../contexts/look";

/** A page inside the safe area. With `dayColor`, the header is a band that runs under the status bar. */
export default function Screen({ header, dayColor, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { language } = useWording();
  const isDark = dayColor?.text === colors.white;
  const sides = { paddingLeft: left, paddingRight: right };

  useFocusEffect(
    useCallback(() => {
      setStatusBarStyle(isDark ? "light" : "dark");
    }, [isDark])
  );

  return (
    <View role="main" lang={language} style={styles.page}>
      <View
        style={[
          sides,
          { paddingTop: top },
          dayColor && [styles.band, { backgroundColor: dayColor.band }]
        ]}
      >
        {header}
      </View>
      <View style={[styles.body, sides, { paddingBottom: bottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  band: {
    borderBottomLeftRadius: radii.tile,
    borderBottomRightRadius: radii.tile,
    boxShadow: `0 1px 0 ${colors.hairline}`
  },
  body: { flex: 1 }
});
