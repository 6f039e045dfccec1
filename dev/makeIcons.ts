// Cuts Ionicons down to the icons whose names stand in quotes in the app's source.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { allGlyphs, FONT_FILE, fontWith, GLYPHS_FILE } from "./iconFont";

const FOLDERS = ["navigation", "screens", "components", "hooks", "store", "domain", "constants"];

const source = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => readFileSync(join(folder, name), "utf8")),
).join("");
const quoted = new Set(source.match(/(?<=")[a-z\d-]+(?=")/g));
const glyphs = Object.fromEntries(Object.entries(allGlyphs()).filter(([name]) => quoted.has(name)));

writeFileSync(GLYPHS_FILE, `${JSON.stringify(glyphs, null, 2)}\n`);
void fontWith(glyphs).then((font) => writeFileSync(FONT_FILE, font));
