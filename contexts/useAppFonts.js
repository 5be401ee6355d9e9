import { Caveat_600SemiBold } from "@expo-google-fonts/caveat/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

/** True also after a failure: the system's font is better than no calendar. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({
    Caveat_600SemiBold,
    Inter_400Regular,
    Inter_600SemiBold,
    ...MaterialCommunityIcons.font
  });
  return isLoaded || Boolean(error);
}
