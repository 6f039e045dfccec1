import type { Theme } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { inter, type Palette } from "@/constants/theme";

import { COVERING } from "./HiddenWhenCovered";

/** Pages draw their own bars, which are the same on every platform. */
export const pageOptions: NativeStackNavigationOptions = { headerShown: false, ...COVERING };

/** An editor rises like a modal but is none, so that sheets, dialogs and toasts show above it. */
export const editorOptions: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 250,
};

export function navigationThemeFor(palette: Palette): Theme {
  const font = (fontFamily: string): Theme["fonts"]["regular"] => ({
    fontFamily,
    fontWeight: "400",
  });
  return {
    dark: palette.scheme === "dark",
    colors: {
      primary: palette.link,
      background: palette.page,
      card: palette.card,
      text: palette.ink,
      border: palette.well,
      notification: palette.danger,
    },
    fonts: {
      regular: font(inter.regular),
      medium: font(inter.semibold),
      bold: font(inter.bold),
      heavy: font(inter.bold),
    },
  };
}
