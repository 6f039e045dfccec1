import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance as SystemAppearance } from "react-native";

import type { Palette } from "@/constants/theme";
import type { Appearance } from "@/domain/records";

/** Makes what the system draws, such as the keyboard and the ground behind a rotation, match. */
export function applyAppearance(appearance: Appearance, palette: Palette): void {
  SystemAppearance.setColorScheme(appearance === "system" ? "auto" : appearance);
  void setBackgroundColorAsync(palette.page);
}
