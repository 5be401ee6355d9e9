import { useEffect } from "react";
import { useActions, useAppStore } from "./services";

/** The access to "camera", "microphone" or "location", checked again on returning to the app. */
export function useAccess(name) {
  const { phone } = useActions();
  const returns = useAppStore("phone", (state) => state.returns);
  useEffect(() => {
    phone.checkAccess(name);
  }, [phone, name, returns]);
  return useAppStore("access", (access) => access[name]);
}
