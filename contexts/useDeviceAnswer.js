import { useEffect, useState } from "react";
import { ignore } from "../utils/async";
import { useAppStore } from "./services";

/** What a device call resolves to, asked again each time the app returns to the foreground. */
export function useDeviceAnswer(ask) {
  const returns = useAppStore("phone", (phone) => phone.returns);
  const [answer, setAnswer] = useState();
  useEffect(() => {
    ask().then(setAnswer, ignore);
  }, [ask, returns]);
  return answer;
}
