import { useEffect } from "react";
import { useDevice } from "./services";

export function useKeepAwake(reason, isNeeded) {
  const { screen } = useDevice();
  useEffect(() => (isNeeded ? screen.keepAwake(reason) : undefined), [screen, reason, isNeeded]);
}
