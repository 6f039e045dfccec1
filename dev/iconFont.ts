import { readFileSync } from "node:fs";

import subsetFont from "subset-font";

const IONICONS = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";

export const FONT_FILE = "assets/icons/ionicons.ttf";
export const GLYPHS_FILE = "assets/icons/glyphs.json";

/** Each icon's name, with its code point. */
type Glyphs = Record<string, number>;

export const allGlyphs = (): Glyphs =>
  JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, "utf8"));

export function fontWith(glyphs: Glyphs): Promise<Buffer> {
  const whole = readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`);
  return subsetFont(whole, String.fromCodePoint(...Object.values(glyphs)));
}
