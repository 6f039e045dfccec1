import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { allGlyphs, FONT_FILE, fontWith, GLYPHS_FILE } from "./iconFont";

test("the icon font holds just the icons that the app can name", async () => {
  const glyphs = JSON.parse(readFileSync(GLYPHS_FILE, "utf8"));
  const all = allGlyphs();
  for (const [name, codePoint] of Object.entries(glyphs)) assert.equal(codePoint, all[name], name);
  assert.ok(readFileSync(FONT_FILE).equals(await fontWith(glyphs)), "Run `npm run icons`.");
});
