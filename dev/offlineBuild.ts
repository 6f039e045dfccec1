import { createHash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { generateSW } from "workbox-build";

const SCRIPTS = "/_expo/static/js/web";
const API_PATHS = /^\/(account|auth|health|sync)([/?]|$)/i;

/** Few studios need Inter's other alphabets and symbols, so each is kept once it has been used. */
export const RARE_FONTS = /\/inter-(?!latin-)[^/]+\.woff2$/;

/** Lists the scripts that launch doesn't need, for `loadLaterScripts`. `fetchPages` gets its own. */
function withLaterScripts(page: string, folder: string): string {
  const tags = readdirSync(join(folder, SCRIPTS))
    .filter((name) => name.endsWith(".js") && !page.includes(name) && !name.startsWith("pages-"))
    .map((name) => `<script src="${SCRIPTS}/${name}"></script>`);
  return page.replace("</body>", `<template id="later-scripts">${tags.join("")}</template></body>`);
}

/** Gives an exported web app a service worker, which keeps its files and nothing else. */
export async function addServiceWorker(folder: string): Promise<void> {
  const page = withLaterScripts(readFileSync(join(folder, "index.html"), "utf8"), folder);
  // During a deployment, an older server process would answer for "index.html" with its own page.
  const keptPage = `/_expo/index-${createHash("sha256").update(page).digest("hex").slice(0, 32)}.html`;
  for (const path of ["index.html", keptPage]) writeFileSync(join(folder, path), page);

  const { warnings } = await generateSW({
    swDest: join(folder, "service-worker.js"),
    globDirectory: folder,
    globPatterns: ["**"],
    // In place of the default, which leaves out "node_modules" and so the fonts.
    globIgnores: ["index.html", "metadata.json"],
    manifestTransforms: [
      (files) => ({ manifest: files.filter(({ url }) => !RARE_FONTS.test(url)) }),
    ],
    runtimeCaching: [{ urlPattern: RARE_FONTS, handler: "CacheFirst" }],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // Their names hold a hash, so what launch has just fetched isn't fetched again.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: keptPage,
    navigateFallbackDenylist: [API_PATHS],
    // Otherwise a new version would wait until every tab is closed, which a reload doesn't do.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
