import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";
import type { RunOptions } from "axe-core";

const AXE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");

/** The rules that look at colours, which are all that differs between light and dark. */
export const COLOUR_RULES = { runOnly: ["color-contrast", "link-in-text-block"] };

/** A line for each of axe's rules that the page breaks. */
export async function violationsOn(page: Page, options: RunOptions = {}) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run({ ...options, resultTypes: ["violations"] });
    return violations.map(({ id, nodes }) => `${id} ${nodes[0].html}`);
  }, options);
}
