import cyrillicExtended from "@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2";
import cyrillic from "@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2";
import extra from "@fontsource-variable/inter/files/inter-extra-wght-normal.woff2";
import greekExtended from "@fontsource-variable/inter/files/inter-greek-ext-wght-normal.woff2";
import greek from "@fontsource-variable/inter/files/inter-greek-wght-normal.woff2";
import latinExtended from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import vietnamese from "@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2";
import { useEffect, useState } from "react";

import icons from "@/assets/icons/ionicons.ttf";
import { ICON_FONT, inter } from "@/constants/theme";

const WEIGHTS = { [inter.regular]: "400", [inter.semibold]: "600", [inter.bold]: "700" };

/** A browser tries the last part first, and fetches another only for a character that it lacks. */
const INTER_PARTS = [
  [extra, "U+2C0-36F, U+E3F, U+1DC0-1DFF, U+2000-2E7F, U+A92E, U+1F130-1F16F, U+1F850-1F85F"],
  [cyrillicExtended, "U+460-52F, U+20B4, U+2DFF, U+A69F"],
  [cyrillic, "U+301, U+400-45F, U+490-491, U+4B0-4B1, U+2116"],
  [greekExtended, "U+1F00-1FFF"],
  [greek, "U+370-3FF"],
  [
    latinExtended,
    "U+100-328, U+1D00-1DBF, U+1E00-1EFF, U+2020, U+20A0-20BF, U+2113, U+2C60-2C7F, U+A7FF",
  ],
  [vietnamese, "U+1A0-1A1, U+1AF-1B0, U+1EA0-1EF9, U+20AB"],
  [latin, "U+0-36F, U+1E00-1EFF, U+2000-2212, U+FEFF"],
];

function loadFonts(): Promise<unknown> {
  document.fonts.add(new FontFace(ICON_FONT, `url("${icons}")`));
  for (const [family, weight] of Object.entries(WEIGHTS)) {
    for (const [file, unicodeRange] of INTER_PARTS) {
      document.fonts.add(
        new FontFace(family, `url("${file}")`, { weight, unicodeRange, display: "swap" }),
      );
    }
  }
  const families = [ICON_FONT, ...Object.keys(WEIGHTS)];
  return Promise.allSettled(families.map((family) => document.fonts.load(`1em ${family}`)));
}

/** Whether the icons and Inter's Latin letters have loaded or failed. */
export function useAppFonts(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => void loadFonts().then(() => setSettled(true)), []);
  return settled;
}
