import { ScrollView, StyleSheet, Text } from "react-native";
import { colors, spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useAppStore } from "../../contexts/services";
import AppText from "../common/AppText";
import Card from "../common/Card";

/** Marks the word being said. While a video plays, it keeps its room but waits out of sight. */
export default function SpokenCaption({ item: { caption, cancelled }, soundOwner, style }) {
  const { wording, isShort } = useLook();
  const word = useAppStore("playback", (now) => (now.owner === soundOwner ? now.word : null));
  const isWaiting = useAppStore(
    "playback",
    (now) => now.owner === soundOwner && now.video !== null
  );
  if (!caption.trim() && !cancelled) return null;

  const { start, length } = word ?? { start: caption.length, length: 0 };
  return (
    <Card aria-hidden={isWaiting} style={[isWaiting && styles.waiting, style]}>
      <ScrollView
        tabIndex={isWaiting ? -1 : 0}
        contentContainerStyle={[styles.content, !isShort && styles.tall]}
      >
        {cancelled === 1 && (
          <AppText type="heading" color={colors.rose} isCentered>
            {wording.t("item.cancelled")}
          </AppText>
        )}
        <AppText
          type="slide"
          maxScale={isShort ? 1.4 : undefined}
          color={colors.ink}
          isCentered
          style={cancelled === 1 && styles.crossedOut}
        >
          {caption.slice(0, start)}
          {word && (
            <Text testID="spoken-word" style={styles.word}>
              {caption.slice(start, start + length)}
            </Text>
          )}
          {caption.slice(start + length)}
        </AppText>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { opacity: 0 },
  content: {
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.snug
  },
  tall: { minHeight: 96 },
  word: { borderRadius: 6, backgroundColor: colors.soft },
  crossedOut: { textDecorationLine: "line-through" }
});
