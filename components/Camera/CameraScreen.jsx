import { useEffect } from "react";
import { useWording } from "../../contexts/look";
import { useActions } from "../../contexts/services";
import { useAccess } from "../../contexts/useAccess";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";
import SystemSettingsButton from "../common/SystemSettingsButton";
import TitleBar from "../Header/TitleBar";
import OpenCamera from "./OpenCamera";

export default function CameraScreen() {
  const { t } = useWording();
  const { phone } = useActions();
  const access = useAccess("camera");

  useEffect(() => {
    phone.isAllowed("camera");
    phone.checkSpace();
  }, [phone]);

  return (
    <Screen header={<TitleBar title={t("camera.title")} />}>
      {access === "granted" && <OpenCamera />}
      {access === "refused" && (
        <EmptyState
          icon="camera-off-outline"
          title={t("camera.refused")}
          hint={t("camera.refusedHint")}
        >
          <SystemSettingsButton />
        </EmptyState>
      )}
    </Screen>
  );
}
