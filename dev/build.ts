import { execFileSync } from "node:child_process";
import { cpSync, rmSync, writeFileSync } from "node:fs";

import { buildSync } from "esbuild";

import { addServiceWorker } from "./offlineBuild";

rmSync("dist", { recursive: true, force: true });

execFileSync(
  process.execPath,
  ["dev/expo.cjs", "export", "--platform", "web", "--output-dir", "dist/web"],
  { stdio: "inherit" },
);

buildSync({
  entryPoints: ["server/main.ts"],
  outfile: "dist/server/main.js",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // Bundled CommonJS libraries expect these.
  banner: {
    js: `import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url);
const __dirname = require("node:url").fileURLToPath(new URL(".", import.meta.url));`,
  },
  logLevel: "info",
});
writeFileSync("dist/server/package.json", JSON.stringify({ type: "module" }));
cpSync("server/migrations", "dist/server/migrations", { recursive: true });

void addServiceWorker("dist/web");
