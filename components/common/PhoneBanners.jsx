import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useActions, useAppStore, useSetting } from "../../contexts/services";
import ActionButton from "./ActionButton";
import Banner from "./Banner";
import SystemSettingsButton from "./SystemSettingsButton";

/** What keeps pictures from arriving. No way out of the app shows while it is locked. */
export default function PhoneBanners({ style }) {
  const { t } = useWording();
  const { phone } = useActions();
  const access = useAppStore("access", ({ library }) => library);
  const isLowOnSpace = useAppStore("phone", (state) => state.isLowOnSpace);
  const canAct = !useSetting("locked");

  return (
    <>
      {access !== "granted" && (
        <Banner
          icon="image-off-outline"
          text={t(access === "limited" ? "access.limited" : "access.refused")}
          style={[styles.banner, style]}
        >
          {canAct && access === "limited" && (
            <ActionButton
              text={t("access.chooseMore")}
              onPress={phone.chooseMorePictures}
              style={styles.button}
            />
          )}
          {canAct && access === "unasked" && (
            <ActionButton
              tone="main"
              text={t("access.allow")}
              onPress={phone.askForLibrary}
              style={styles.button}
            />
          )}
          {canAct && access !== "unasked" && <SystemSettingsButton style={styles.button} />}
        </Banner>
      )}
      {isLowOnSpace && (
        <Banner
          icon="database-alert-outline"
          text={t("errors.lowSpace")}
          style={[styles.banner, style]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.tight },
  button: { flexGrow: 1 }
});
