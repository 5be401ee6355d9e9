import { Stack } from "expo-router";
import { useStackOptions } from "../components/common/useStackOptions";
import Overlays from "../components/Modal/Overlays";
import { useSetting } from "../contexts/services";

export { default as ErrorBoundary } from "../components/common/ErrorScreen";

export default function RootLayout() {
  const isSetUp = useSetting("firstRunDone");

  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={isSetUp}>
          <Stack.Screen name="(stack)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSetUp}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
      </Stack>
      <Overlays />
    </>
  );
}
