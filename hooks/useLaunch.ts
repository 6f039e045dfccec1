import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { hide } from "expo-splash-screen";
import { useEffect } from "react";

import { noteFirstScreen } from "@/store/launch";

import { usePlanner } from "./usePlanner";

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Whether the first screen can be drawn. The splash screen stays until then. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const settled = usePlanner(({ phase }) => phase !== "opening");
  const ready = settled && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (!ready) return;
    hide();
    noteFirstScreen();
  }, [ready]);
  return ready;
}
