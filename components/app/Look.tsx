import "./animationDriver";

import { StatusBar } from "expo-status-bar";
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider, ThemeProvider } from "react-native-paper";

import { palettes } from "@/constants/theme";
import { PaletteContext } from "@/hooks/usePalette";
import { useSetting } from "@/hooks/usePlanner";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { applyAppearance } from "@/services/systemAppearance";

import { Icon, type IconName } from "../Icon";
import { LargeTextProvider } from "../LargeText";
import { paperThemeFor } from "./paperTheme";

const paperSettings: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color }) => <Icon name={name as IconName} size={18} ink={color} />,
};

/** Gives the chosen appearance to our components, to Paper's and to the system. */
export function Look({ children }: { children: ReactNode }): ReactElement {
  const appearance = useSetting("appearance");
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const palette = palettes[appearance === "system" ? system : appearance];
  const theme = paperThemeFor(palette, useReducedMotion());
  useEffect(() => applyAppearance(appearance, palette), [appearance, palette]);

  return (
    <PaletteContext value={palette}>
      <LargeTextProvider>
        <PaperProvider theme={theme} settings={paperSettings}>
          <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
          {/* Given again, since PaperProvider puts a theme's animations back to full length. */}
          <ThemeProvider theme={theme}>{children}</ThemeProvider>
        </PaperProvider>
      </LargeTextProvider>
    </PaletteContext>
  );
}
