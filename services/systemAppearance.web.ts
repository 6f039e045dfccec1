import type { Palette } from "@/constants/theme";
import type { Appearance } from "@/domain/records";

/** Makes what the browser draws, such as scroll bars and the ground behind the page, match. */
export function applyAppearance(_appearance: Appearance, palette: Palette): void {
  document.documentElement.style.colorScheme = palette.scheme;
}
