import { cpSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { buildSync } from "esbuild";

/** Writes a server that runs with Node alone. */
export function buildServer(folder: string): void {
  buildSync({
    entryPoints: ["server/main.ts"],
    outfile: join(folder, "main.js"),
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
  });
  writeFileSync(join(folder, "package.json"), JSON.stringify({ type: "module" }));
  cpSync("server/migrations", join(folder, "migrations"), { recursive: true });
}
