import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadow, spacing, TARGET } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useActions, useDevice } from "../../contexts/services";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const NEWS_MS = 3500;
const ERROR_MS = 8000;

/** A passing message. Taps go through it, so it never blocks a control. */
export default function Notice({ notice }) {
  const { t } = useWording();
  const { messages } = useActions();
  const { screen } = useDevice();
  const { top } = useSafeAreaInsets();
  const text = t(notice.key, notice.values);
  const { isError } = notice;

  useEffect(() => {
    screen.announce(text);
    const timer = setTimeout(messages.dismiss, isError ? ERROR_MS : NEWS_MS);
    return () => clearTimeout(timer);
  }, [notice, text, isError, screen, messages]);

  return (
    <View style={[styles.layer, { top: top + TARGET + spacing.cards }]}>
      <View role="status" style={styles.notice}>
        <Icon
          name={isError ? "alert-circle-outline" : "information-outline"}
          color={colors.white}
        />
        <AppText type="label" color={colors.white} maxScale={1.5} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: "center",
    pointerEvents: "none"
  },
  notice: {
    ...shadow,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.snug,
    maxWidth: "100%",
    padding: spacing.cards,
    borderRadius: radii.tile,
    backgroundColor: colors.ink
  },
  text: { flexShrink: 1 }
});
