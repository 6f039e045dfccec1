import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";

import icons from "@/assets/icons/ionicons.ttf";
import { ICON_FONT } from "@/constants/theme";

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, [ICON_FONT]: icons };

/** Whether the fonts have loaded or failed. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
