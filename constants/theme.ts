import type { TextStyle } from "react-native";

export type Scheme = "light" | "dark";

/** The meanings that a status chip or a notice can carry. */
export type StatusTone = "neutral" | "info" | "good" | "gold" | "caution" | "bad";

export interface Palette {
  scheme: Scheme;
  page: string;
  card: string;
  /** Chips, dividers and icon wells. */
  well: string;
  /** The border of inputs and outlined buttons. */
  outline: string;
  highlight: string;
  highlightEdge: string;
  /** A busy day in the calendar. */
  busy: string;
  /** The two ends of the light band. Its golden hours are `gold`. */
  night: string;
  daylight: string;
  ink: string;
  quiet: string;
  link: string;
  /** Row icons and calendar dots. */
  emblem: string;
  gold: string;
  onGold: string;
  error: string;
  /** The ground of a filled control that destroys. */
  danger: string;
  onDanger: string;
  scrim: string;
  tones: Record<StatusTone, { tint: string; ink: string }>;
}

/** The palette's roles that are one plain colour. */
export type ColorRole = Exclude<keyof Palette, "scheme" | "tones">;

const FOURTEEN_PERCENT = "24";

function tonesWith(inks: Record<StatusTone, string>): Palette["tones"] {
  return {
    neutral: { tint: `#8E8E93${FOURTEEN_PERCENT}`, ink: inks.neutral },
    info: { tint: `#007AFF${FOURTEEN_PERCENT}`, ink: inks.info },
    good: { tint: `#34C759${FOURTEEN_PERCENT}`, ink: inks.good },
    gold: { tint: `#E8B930${FOURTEEN_PERCENT}`, ink: inks.gold },
    caution: { tint: `#FF9500${FOURTEEN_PERCENT}`, ink: inks.caution },
    bad: { tint: `#FF3B30${FOURTEEN_PERCENT}`, ink: inks.bad },
  };
}

const inBothSchemes = {
  gold: "#E8B930",
  onGold: "#0B0B0B",
  highlightEdge: "#E8B93080",
  busy: "#E8B93038",
  night: "#39425C",
  daylight: "#BFDDF2",
  danger: "#B3201A",
  onDanger: "#FFFFFF",
};

export const palettes: Record<Scheme, Palette> = {
  light: {
    ...inBothSchemes,
    scheme: "light",
    page: "#F2F2F7",
    card: "#FFFFFF",
    well: "#E5E5EA",
    outline: "#C7C7CC",
    highlight: "#FBF6E8",
    ink: "#1A1A1A",
    quiet: "#666666",
    link: "#8A6600",
    emblem: "#1A3C34",
    error: "#B3201A",
    scrim: "#00000066",
    tones: tonesWith({
      neutral: "#58585D",
      info: "#0057B8",
      good: "#166B2E",
      gold: "#7A5A00",
      caution: "#934A00",
      bad: "#B3201A",
    }),
  },
  dark: {
    ...inBothSchemes,
    scheme: "dark",
    page: "#121212",
    card: "#1E1E20",
    well: "#2E2E31",
    outline: "#48484C",
    highlight: "#22201A",
    ink: "#FFFFFF",
    quiet: "#A0A0A0",
    link: "#E8B930",
    emblem: "#E8B930",
    error: "#FF8078",
    scrim: "#00000099",
    tones: tonesWith({
      neutral: "#B4B4BA",
      info: "#6CB4FF",
      good: "#4CD971",
      gold: "#E8B930",
      caution: "#FFAA3D",
      bad: "#FF8078",
    }),
  },
};

export const oppositeOf = ({ scheme }: Palette): Palette =>
  palettes[scheme === "dark" ? "light" : "dark"];

export const space = { xs: 4, sm: 8, snug: 12, md: 16, gutter: 20, lg: 24, xl: 32 } as const;

export const radius = { cell: 8, well: 10, input: 12, card: 18, sheet: 20, pill: 999 } as const;

export const size = {
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  chip: 36,
  well: 36,
  input: 48,
  longInput: 110,
  mainButton: 52,
  bar: 52,
  row: 60,
  tabBar: 58,
  /** Pages and sheets stop growing here, so that lines stay easy to read on a tablet. */
  readableWidth: 680,
  sheetWidth: 560,
} as const;

export const inter = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const ICON_FONT = "ShutterdayIcons";

const capitals = { fontFamily: inter.bold, textTransform: "uppercase" } as const;

export const lettering = {
  hero: { fontFamily: inter.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: inter.bold, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: inter.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: inter.semibold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: inter.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: inter.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: inter.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: inter.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: inter.semibold, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: inter.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: { ...capitals, fontSize: 13, lineHeight: 18, letterSpacing: 0.8 },
  inputLabel: { ...capitals, fontSize: 12, lineHeight: 16, letterSpacing: 0.6 },
} as const satisfies Record<string, TextStyle>;

/** Big lettering follows the user's text size only until it is about as big as body text at 200%. */
export const largestScale: Partial<Record<keyof typeof lettering, number>> = {
  hero: 1.15,
  title: 1.4,
  figure: 1.3,
  heading: 1.65,
  subheading: 1.8,
};

/** How far text grows in a fixed cell, or in a bar that takes its room from the page. */
export const TIGHT_SCALE = 1.3;
