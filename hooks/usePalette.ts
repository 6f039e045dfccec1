import { useColorScheme } from "react-native";

import { type Palette, palettes } from "@/constants/theme";

export function usePalette(): Palette {
  return palettes[useColorScheme() === "dark" ? "dark" : "light"];
}
