import { ScrollView, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useAppStore } from "../../contexts/services";
import AppText from "../common/AppText";
import Banner from "../common/Banner";
import ButtonRow from "../common/ButtonRow";

const FADE_MS = 120;

/** `confirm` holds the main button's props. The backdrop takes no taps, so a slip closes nothing. */
export default function Dialog({
  title,
  confirm,
  cancelText,
  onCancel,
  isVisible = true,
  onHidden,
  children
}) {
  const { wording, width, height, isMotionReduced } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  // A notice lies behind the dialog, which may cover it.
  const failure = useAppStore("messages", ({ notice }) => notice?.isError && notice.key);
  // The library reads zero as its default.
  const fadeMs = isMotionReduced ? 1 : FADE_MS;

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackButtonPress={onCancel}
      {...(onHidden && { onModalHide: onHidden })}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={fadeMs}
      animationOutTiming={fadeMs}
      backdropTransitionInTiming={fadeMs}
      backdropTransitionOutTiming={fadeMs}
      backdropOpacity={0.5}
      customBackdrop={<View style={styles.backdrop} />}
      deviceWidth={width}
      deviceHeight={height}
      style={[styles.frame, { marginTop: top + spacing.snug, marginBottom: bottom + spacing.snug }]}
    >
      <View
        lang={wording.language}
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={styles.dialog}
      >
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <AppText type="title" role="heading" maxScale={1.3} isCentered>
            {title}
          </AppText>
          {failure && <Banner icon="alert-circle-outline" text={wording.t(failure)} />}
          {children}
        </ScrollView>
        <ButtonRow
          first={{
            tone: "chip",
            text: cancelText ?? wording.t("common.cancel"),
            onPress: onCancel
          }}
          second={confirm && { tone: "main", testID: "confirm", ...confirm }}
          style={styles.buttons}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.ink },
  frame: { alignItems: "center", marginHorizontal: spacing.snug },
  dialog: {
    width: "100%",
    maxWidth: 460,
    maxHeight: "100%",
    borderRadius: radii.cell,
    backgroundColor: colors.page
  },
  content: { gap: spacing.cards, padding: spacing.cards, paddingTop: spacing.sections },
  buttons: { padding: spacing.cards, paddingTop: 4 }
});
