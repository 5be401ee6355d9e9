import { useWording } from "../../contexts/look";
import { useDevice } from "../../contexts/services";
import ActionButton from "./ActionButton";

export default function SystemSettingsButton({ style }) {
  const { t } = useWording();
  const { permissions } = useDevice();
  return (
    <ActionButton
      tone="main"
      text={t("access.openSettings")}
      onPress={permissions.openSettings}
      style={style}
    />
  );
}
