import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";

import { inter, oppositeOf, type Palette } from "@/constants/theme";

const fonts = configureFonts({
  config: { fontFamily: inter.regular, fontWeight: "400", letterSpacing: 0 },
});

/** Every Material role is set, so that none of Paper's purple can show. */
export function paperThemeFor(palette: Palette, lessMotion: boolean): MD3Theme {
  const isDark = palette.scheme === "dark";
  const opposite = oppositeOf(palette);
  const { card, ink, link, quiet, well } = palette;
  return {
    // Importing MD3DarkTheme would bundle all of Paper, since its Babel plugin doesn't know the name.
    ...DefaultTheme,
    dark: isDark,
    mode: "adaptive",
    animation: { scale: lessMotion ? 0 : 1 },
    fonts: { ...fonts, labelLarge: { ...fonts.labelLarge, fontFamily: inter.semibold } },
    colors: {
      primary: link,
      onPrimary: card,
      primaryContainer: palette.highlight,
      onPrimaryContainer: ink,
      secondary: link,
      onSecondary: card,
      secondaryContainer: well,
      onSecondaryContainer: ink,
      tertiary: palette.emblem,
      onTertiary: card,
      tertiaryContainer: well,
      onTertiaryContainer: ink,
      error: palette.error,
      onError: card,
      errorContainer: palette.tones.bad.tint,
      onErrorContainer: palette.error,
      background: palette.page,
      onBackground: ink,
      surface: card,
      onSurface: ink,
      surfaceVariant: well,
      onSurfaceVariant: quiet,
      surfaceDisabled: well,
      onSurfaceDisabled: quiet,
      inverseSurface: opposite.card,
      inverseOnSurface: opposite.ink,
      inversePrimary: opposite.link,
      outline: palette.outline,
      outlineVariant: well,
      shadow: "transparent",
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
