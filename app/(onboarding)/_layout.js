import { Stack } from "expo-router";
import { useStackOptions } from "../../components/common/useStackOptions";

export default function FirstRunLayout() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
