import { createContext, use } from "react";

import { type Palette, palettes } from "@/constants/theme";

/** A context, not a store: every text reads it, and a context costs no subscription. */
export const PaletteContext = createContext(palettes.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
