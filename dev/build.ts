import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";

import { addServiceWorker } from "./offlineBuild";
import { buildServer } from "./serverBuild";

/** Spares the server compressing the same scripts and fonts for every visitor. */
function addCompressedCopies(folder: string): void {
  const options = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  for (const name of readdirSync(folder, { recursive: true, encoding: "utf8" })) {
    if (!/^(_expo|assets).*\.(js|ttf)$/.test(name)) continue;
    const path = join(folder, name);
    writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path), options));
  }
}

rmSync("dist", { recursive: true, force: true });

execFileSync(
  process.execPath,
  ["dev/expo.cjs", "export", "--platform", "web", "--output-dir", "dist/web"],
  { stdio: "inherit" },
);

buildServer("dist/server");

// In this order, so that the service worker doesn't keep the copies too.
void addServiceWorker("dist/web").then(() => addCompressedCopies("dist/web"));
