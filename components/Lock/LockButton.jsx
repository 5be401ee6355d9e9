import { useWording } from "../../contexts/look";
import { useActions, useSetting } from "../../contexts/services";
import ActionButton from "../common/ActionButton";
import { open } from "../common/navigation";

export default function LockButton() {
  const { t } = useWording();
  const { lock } = useActions();
  const isLocked = useSetting("locked");
  const hasCode = useSetting("lockEnabled");

  async function press() {
    if (isLocked) open((await lock.openIfCodeIsLost()) ? "/code?purpose=replaceLost" : "/unlock");
    else if (hasCode) lock.lock();
    else open("/code?purpose=lock");
  }

  return (
    <ActionButton
      testID="lock"
      tone="plain"
      icon={isLocked ? "lock-outline" : "lock-open-variant-outline"}
      iconSize={28}
      label={t(isLocked ? "lock.unlock" : "lock.lock")}
      onPress={press}
    />
  );
}
