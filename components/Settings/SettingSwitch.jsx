import { useWording } from "../../contexts/look";
import { useActions, useSetting } from "../../contexts/services";
import SwitchRow from "../Rows/SwitchRow";

export default function SettingSwitch({ name, hasDetail, ...rest }) {
  const { t } = useWording();
  const { settings } = useActions();
  return (
    <SwitchRow
      text={t(`settings.${name}`)}
      detail={hasDetail && t(`settings.${name}Detail`)}
      isOn={useSetting(name)}
      onChange={(isOn) => settings.change({ [name]: isOn })}
      {...rest}
    />
  );
}
