import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing, TARGET } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import ActionButton from "../common/ActionButton";
import FullPicture from "../Picture/FullPicture";

const TITLE_BAR = TARGET + 8;
const ROOM_FOR_WORDS = 330;

/** The picture above its controls or beside them, with Previous and Next always in reach. */
export default function ItemLayout({
  item,
  soundOwner,
  pictureShare,
  scrollProps,
  onPrevious,
  onNext,
  children
}) {
  const { wording, width, height, isWide, isShort, isTablet, textScale } = useLook();
  const { top } = useSafeAreaInsets();
  const hasWords = (isWide ? width * 0.45 : width) / textScale > ROOM_FOR_WORDS;

  const picture = (style) => (
    <FullPicture key={item.id} item={item} soundOwner={soundOwner} style={style} />
  );

  const step = (name, onPress, props) => (
    <ActionButton
      testID={name}
      text={hasWords ? wording.t(`common.${name}`) : undefined}
      label={wording.t(`common.${name}`)}
      disabled={!onPress}
      onPress={onPress}
      style={styles.fill}
      {...props}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top + TITLE_BAR}
      style={[styles.fill, isWide && styles.row]}
    >
      {isWide && picture(styles.sidePicture)}
      <View style={isWide ? styles.side : styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...scrollProps}
        >
          {!isWide && picture({ height: height * (pictureShare + (isTablet ? 0.15 : 0)) })}
          {children}
        </ScrollView>
        <View
          style={[
            styles.row,
            styles.steps,
            { paddingBottom: isShort ? spacing.tight : spacing.cards }
          ]}
        >
          {step("previous", onPrevious, { icon: "arrow-left" })}
          {step("next", onNext, { icon: "arrow-right", isIconLast: true, tone: "main" })}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  side: { width: "45%" },
  sidePicture: { flex: 1, marginLeft: spacing.gutter, marginBottom: spacing.cards },
  content: { gap: spacing.snug, paddingHorizontal: spacing.gutter, paddingBottom: spacing.snug },
  steps: { gap: spacing.cards, paddingHorizontal: spacing.gutter, paddingTop: spacing.tight }
});
