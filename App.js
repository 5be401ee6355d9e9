import { ExpoRoot } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { launch } from "./actions/launch";
import ErrorScreen from "./components/common/ErrorScreen";
import AppProvider from "./contexts/AppProvider";
import LookProvider from "./contexts/LookProvider";
import { useAppFonts } from "./contexts/useAppFonts";
import { routes } from "./routes";

preventAutoHideAsync();

export default function App({ device }) {
  const areFontsSettled = useAppFonts();
  // Held here so that a take outlives the screen that began it.
  const recorder = device.useRecorder();
  const [attempt, setAttempt] = useState(0);
  const [{ services, error }, setOutcome] = useState({});

  useEffect(() => {
    launch({ ...device, recorder }).then(
      (launched) => setOutcome({ services: launched }),
      (failure) => setOutcome({ error: failure })
    );
  }, [device, recorder, attempt]);

  const isReady = areFontsSettled && Boolean(services ?? error);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  if (error) {
    return (
      <LookProvider device={device} language={device.locale.language()}>
        <ErrorScreen error={error} retry={() => setAttempt(attempt + 1)} />
      </LookProvider>
    );
  }
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
