import { Stack } from "expo-router";
import { useStackOptions } from "../../components/common/useStackOptions";
import { useSetting } from "../../contexts/services";

// iOS's swipe back would close these in the middle of a swipe or a recording.
const NO_SWIPE_BACK = { gestureEnabled: false };

export default function CalendarLayout() {
  const isLocked = useSetting("locked");

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="index" />
      <Stack.Screen name="slideshow/[date]" options={NO_SWIPE_BACK} />
      {/* A route that isn't named here can be opened by a link while locked. */}
      <Stack.Protected guard={!isLocked}>
        <Stack.Screen name="settings" />
        <Stack.Screen name="code" />
        <Stack.Screen name="camera" options={NO_SWIPE_BACK} />
        <Stack.Screen name="reorder/[date]" />
        <Stack.Screen name="remove/[date]" />
        <Stack.Screen name="send/[date]" />
      </Stack.Protected>
      <Stack.Protected guard={isLocked}>
        <Stack.Screen name="unlock" />
      </Stack.Protected>
    </Stack>
  );
}
