import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { CODE_LENGTH } from "../../constants/limits";
import { colors, radii, shadow, spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import AppText from "../common/AppText";
import Emblem from "../common/Emblem";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";

const KEY_WIDTH = 84;

/** The last digit calls `onCode`. `extraKey`, as `{ icon, label, onPress }`, stands left of zero. */
export default function Keypad({ prompt, message, disabled, extraKey, onCode }) {
  const { wording, isShort, isWide } = useLook();
  const [digits, setDigits] = useState("");
  const size = [styles.key, { height: isShort ? 60 : 72 }];

  function enter(digit) {
    const code = digits + digit;
    setDigits(code.length < CODE_LENGTH ? code : "");
    if (code.length === CODE_LENGTH) onCode(code);
  }

  const digitKey = (digit) => (
    <Tappable
      key={digit}
      testID={`key-${digit}`}
      label={digit}
      isRepeatable
      disabled={disabled}
      onPress={() => enter(digit)}
      style={[size, styles.digit]}
    >
      <AppText type="slide" maxScale={1.5}>
        {digit}
      </AppText>
    </Tappable>
  );

  const iconKey = ({ icon, ...rest }) => (
    <Tappable isRepeatable disabled={disabled} style={size} {...rest}>
      <Icon name={icon} size={30} />
    </Tappable>
  );

  return (
    <ScrollView contentContainerStyle={[styles.page, isWide && styles.wide]}>
      <View style={styles.question}>
        {!isShort && <Emblem icon="lock-outline" />}
        <AppText type="title" maxScale={1.4} isCentered>
          {prompt}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={wording.t("lock.entered", { number: digits.length })}
          style={styles.dots}
        >
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
          ))}
        </View>
        <AppText
          type="label"
          role="alert"
          aria-live="polite"
          color={colors.rose}
          isCentered
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      <View style={styles.keys}>
        {[..."123456789"].map(digitKey)}
        {extraKey ? iconKey(extraKey) : <View style={size} />}
        {digitKey("0")}
        {iconKey({
          icon: "backspace-outline",
          label: wording.t("lock.erase"),
          onPress: () => setDigits(digits.slice(0, -1))
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tight,
    padding: spacing.tight
  },
  wide: { flexDirection: "row", gap: 2 * spacing.sections },
  question: { flexShrink: 1, width: 340, maxWidth: "100%", gap: spacing.cards },
  dots: { flexDirection: "row", justifyContent: "center", gap: spacing.cards },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.text
  },
  filled: { backgroundColor: colors.text },
  message: { minHeight: 42 },
  keys: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.snug,
    width: 3 * KEY_WIDTH + 2 * spacing.snug + 1
  },
  key: {
    width: KEY_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile
  },
  digit: { ...shadow, backgroundColor: colors.card }
});
