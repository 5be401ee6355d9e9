import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { CAPTION_LENGTH } from "../../constants/limits";
import { colors, spacing, TARGET, typeScale } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useActions, useAppStore } from "../../contexts/services";
import { captionLength, fitCaption } from "../../utils/items";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { scaledType } from "../common/scaledType";

/** Stays mounted from item to item, so that the keyboard does too. */
export default function CaptionField({ item, inputRef, onSpeak, onFocus, onLayout }) {
  const { wording, textScale } = useLook();
  const { captions } = useActions();
  const draft = useAppStore("work", (work) => work.drafts[item.id]);
  const hasFailed = useAppStore("work", (work) => work.draftsFailed) && draft !== undefined;
  // The stored caption trails the keystrokes, so what was typed here goes first.
  const [typed, setTyped] = useState({});
  const caption = typed[item.id] ?? draft ?? item.caption;
  const { t } = wording;

  function change(text) {
    const fitted = fitCaption(caption, text);
    setTyped({ ...typed, [item.id]: fitted });
    captions.type(item.id, fitted);
  }

  const counter = `${captionLength(caption)} / ${CAPTION_LENGTH}`;
  const status = hasFailed ? "notSaved" : draft !== undefined ? "saving" : caption && "saved";

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <View style={styles.words}>
        <TextInput
          ref={inputRef}
          testID="caption"
          aria-label={t("caption.label")}
          accessibilityLanguage={wording.language}
          placeholder={t("caption.placeholder")}
          placeholderTextColor={colors.muted}
          value={caption}
          onChangeText={change}
          onFocus={onFocus}
          multiline
          allowFontScaling={false}
          style={[scaledType(typeScale.body, textScale), styles.input]}
        />
        <AppText
          type="small"
          color={hasFailed ? colors.recording : colors.text}
          style={styles.counter}
        >
          {status ? `${counter} · ${t(`caption.${status}`)}` : counter}
        </AppText>
      </View>
      <ActionButton
        tone="plain"
        icon="volume-high"
        iconSize={28}
        label={t("caption.speak")}
        disabled={!caption.trim()}
        onPress={() => onSpeak(caption)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.tight,
    paddingLeft: spacing.cards
  },
  words: { flex: 1 },
  input: {
    minHeight: TARGET,
    maxHeight: 4 * TARGET,
    padding: 4,
    color: colors.ink,
    textAlignVertical: "top"
  },
  counter: { paddingHorizontal: 4, paddingBottom: 4 }
});
