import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { VIDEO_SEC } from "../../constants/limits";
import { colors, radii, spacing, TARGET } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useActions, useAppStore, useDevice } from "../../contexts/services";
import { useAccess } from "../../contexts/useAccess";
import { fitInside } from "../../utils/fitInside";
import ActionButton from "../common/ActionButton";
import Banner from "../common/Banner";
import ElapsedTime from "../common/ElapsedTime";
import Segments from "../common/Segments";
import { useSize } from "../common/useSize";
import { useShooting } from "./useShooting";

const SHUTTER = 80;

// iOS crops the photo to the preview's shape, so the preview has the sensor's.
const SENSOR = { upright: { width: 3, height: 4 }, wide: { width: 4, height: 3 } };

export default function OpenCamera() {
  const { wording, isWide } = useLook();
  const { Viewfinder } = useDevice();
  const { phone } = useActions();
  const viewfinder = useRef(null);
  const { shoot, isBusy, filmingSince } = useShooting(viewfinder);
  const [stage, onStageLayout] = useSize();
  const [mode, setMode] = useState("photo");
  const [facing, setFacing] = useState("back");
  const [status, setStatus] = useState({});
  const isLowOnSpace = useAppStore("phone", (state) => state.isLowOnSpace);
  const hasNoPlace = useAccess("location") === "refused";
  const isMuted = useAccess("microphone") !== "granted" && mode === "video";
  const { t } = wording;

  const setup = `${mode} ${facing} ${isMuted}`;
  const isFilming = filmingSince !== null;
  const warning = [
    isLowOnSpace && "errors.lowSpace",
    status.failed === setup && "camera.unavailable",
    isMuted && "camera.silent",
    hasNoPlace && "camera.noPlace"
  ].find(Boolean);

  async function chooseMode(next) {
    if (next === "video") await phone.isAllowed("microphone");
    setStatus({});
    setMode(next);
  }

  function flip() {
    setStatus({});
    setFacing(facing === "back" ? "front" : "back");
  }

  return (
    <View style={[styles.camera, isWide && styles.row]}>
      <View style={styles.stage} onLayout={onStageLayout}>
        {stage && (
          <View style={[styles.preview, fitInside(stage, SENSOR[isWide ? "wide" : "upright"])]}>
            <Viewfinder
              ref={viewfinder}
              mode={mode}
              facing={facing}
              isMuted={isMuted}
              onReady={() => setStatus({ ready: setup })}
              onError={() => setStatus({ failed: setup })}
            />
            {isFilming && (
              <ElapsedTime
                startedAt={filmingSince}
                limitSec={VIDEO_SEC}
                color={colors.white}
                maxScale={1.3}
                style={styles.timer}
              />
            )}
          </View>
        )}
      </View>
      <ScrollView
        style={isWide ? styles.side : styles.foot}
        contentContainerStyle={styles.controls}
      >
        {warning && <Banner icon="alert-outline" text={t(warning)} />}
        <Segments
          label={t("camera.mode")}
          options={[
            { value: "photo", text: t("item.photo"), icon: "camera-outline" },
            { value: "video", text: t("item.video"), icon: "video-outline" }
          ]}
          value={mode}
          disabled={isBusy}
          onChange={chooseMode}
        />
        <View style={[styles.row, styles.buttons]}>
          <View style={styles.balance} />
          <ActionButton
            tone={mode === "video" ? "live" : "main"}
            icon={isFilming ? "stop" : mode === "video" ? "record" : "camera"}
            iconSize={38}
            label={t(isFilming ? "camera.stopVideo" : `camera.take.${mode}`)}
            disabled={!isFilming && (isBusy || isLowOnSpace || status.ready !== setup)}
            onPress={() => (isFilming ? viewfinder.current.stopVideo() : shoot(mode))}
            style={styles.shutter}
          />
          <ActionButton
            icon="camera-flip-outline"
            label={t("camera.flip")}
            disabled={isBusy}
            onPress={flip}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    gap: spacing.snug,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.snug
  },
  row: { flexDirection: "row" },
  stage: { flex: 1, alignItems: "center", justifyContent: "center" },
  preview: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.ink
  },
  timer: {
    alignSelf: "center",
    marginTop: spacing.snug,
    paddingHorizontal: spacing.snug,
    paddingVertical: 4,
    borderRadius: radii.cell,
    backgroundColor: colors.recording
  },
  side: { flexGrow: 0, width: 280 },
  foot: { flexGrow: 0, maxHeight: "65%" },
  controls: { flexGrow: 1, justifyContent: "center", gap: spacing.snug },
  buttons: { alignItems: "center", justifyContent: "space-evenly" },
  balance: { width: TARGET },
  shutter: { width: SHUTTER, height: SHUTTER, borderRadius: radii.round }
});
