import { useEffect, useState } from "react";
import { duration } from "../../locales/wording";
import AppText from "./AppText";

const TICK_MS = 250;

export default function ElapsedTime({ startedAt, limitSec, ...textProps }) {
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <AppText type="heading" role="timer" {...textProps}>
      {`${duration(Math.min(limitSec, (now - startedAt) / 1000))} / ${duration(limitSec)}`}
    </AppText>
  );
}
