import { useEffect, useEffectEvent, useState } from "react";
import { useActions, useAppStore } from "./services";

const OFFLINE_RETRY_MS = 3000;

/**
 * An item's full picture as `{ uri, asset }`, or the `problem` with it.
 * It looks again on returning to the app, and now and then while it waits for the internet.
 */
export function useOriginal(item) {
  const { originals } = useActions();
  const returns = useAppStore("phone", (phone) => phone.returns);
  const access = useAppStore("access", ({ library }) => library);
  const [retries, setRetries] = useState(0);
  const [original, setOriginal] = useState({});
  const [failure, setFailure] = useState(null);

  const locate = useEffectEvent(() => originals.locate(item));
  useEffect(() => {
    let isCurrent = true;
    locate().then((found) => isCurrent && setOriginal(found));
    return () => {
      isCurrent = false;
    };
  }, [item.localUri, item.missing, returns, access, retries]);

  useEffect(() => {
    if (failure?.problem !== "needsInternet") return;
    const timer = setTimeout(() => setRetries((count) => count + 1), OFFLINE_RETRY_MS);
    return () => clearTimeout(timer);
  }, [failure]);

  return {
    asset: original.asset,
    uri: failure?.original === original ? undefined : original.uri,
    problem: original.problem ?? failure?.problem,
    onLoad: () => setFailure(null),
    onError: async () => setFailure({ original, problem: await originals.explainFailure(original) })
  };
}
