import { hide } from "expo-splash-screen";
import { useEffect } from "react";

import { noteFirstScreen } from "@/store/launch";

import { useAppFonts } from "./useAppFonts";
import { usePlanner } from "./usePlanner";

/** Whether the first screen can be drawn. The splash screen stays until then. */
export function useLaunch(): boolean {
  const fontsSettled = useAppFonts();
  const settled = usePlanner(({ phase }) => phase !== "opening");
  const ready = settled && fontsSettled;
  useEffect(() => {
    if (!ready) return;
    hide();
    noteFirstScreen();
  }, [ready]);
  return ready;
}
