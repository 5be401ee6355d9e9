import { Image } from "expo-image";
import { usePathname } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { openDay } from "../common/navigation";
import Progress from "../common/Progress";
import Dialog from "../Modal/Dialog";
import RowGroup from "../Rows/RowGroup";
import SwitchRow from "../Rows/SwitchRow";
import WhenRow from "../Rows/WhenRow";

const PREVIEWS = 3;
const PREVIEW_SIDE = 64;

export default function AddDialog({ picked: { day: openedDay, picks, progress } }) {
  const wording = useWording();
  const { adding } = useActions();
  const pathname = usePathname();
  const [day, setDay] = useState(openedDay);
  const [minute, setMinute] = useState(null);
  const { t } = wording;
  const title = t("add.title", { count: picks.length });
  const isAdding = progress !== null;

  async function add() {
    const isAdded = await adding.add({ day, minute });
    if (isAdded && pathname !== `/day/${day}`) openDay(day);
  }

  return (
    <Dialog
      title={title}
      confirm={{ text: t("add.short"), disabled: isAdding, onPress: add }}
      onCancel={adding.cancel}
    >
      <View style={styles.previews}>
        {picks.slice(0, PREVIEWS).map((pick) => (
          <View key={pick.uri}>
            <View style={styles.preview}>
              {pick.kind === "photo" ? (
                <Image
                  source={pick.uri}
                  cachePolicy="none"
                  accessibilityLabel=""
                  style={StyleSheet.absoluteFill}
                />
              ) : (
                <Icon name="video-outline" size={32} />
              )}
            </View>
            <AppText type="small" maxScale={1.3} isCentered>
              {wording.time(minute ?? pick.minute)}
            </AppText>
          </View>
        ))}
        {picks.length > PREVIEWS && <Icon name="dots-horizontal" style={styles.more} />}
      </View>
      {isAdding ? (
        <Progress label={title} share={progress} />
      ) : (
        <RowGroup>
          <WhenRow mode="date" text={t("when.date")} value={day} onChange={setDay} />
          <SwitchRow
            text={t("add.setTime")}
            isOn={minute !== null}
            onChange={(isOn) => setMinute(isOn ? picks[0].minute : null)}
          />
          {minute !== null && (
            <WhenRow mode="time" text={t("when.time")} value={minute} onChange={setMinute} />
          )}
        </RowGroup>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: "row", justifyContent: "center", gap: spacing.tight },
  preview: {
    width: PREVIEW_SIDE,
    height: PREVIEW_SIDE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.cell,
    backgroundColor: colors.chip
  },
  more: { lineHeight: PREVIEW_SIDE }
});
