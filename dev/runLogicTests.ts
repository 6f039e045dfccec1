import { spawnSync } from "node:child_process";
import { readdirSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

import { buildSync } from "esbuild";

const FOLDERS = ["utils", "domain", "services", "store", "server", "dev"];
const BUNDLES = ".cache/logic";
const READING_THEIR_OWN_FILES = ["esbuild", "node-pg-migrate", "node-sqlite3-wasm", "subset-font"];

const wanted = process.argv.slice(2);

// Node 20's test runner takes no patterns.
const files = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(".test.ts"))
    .map((name) => join(folder, name)),
).filter((file) => wanted.length === 0 || wanted.some((part) => file.includes(part)));
if (files.length === 0) throw new Error(`No test's path contains ${wanted.join(" or ")}.`);

// Each file gets a process, which starts far sooner from one script than from hundreds of modules.
rmSync(BUNDLES, { recursive: true, force: true });
buildSync({
  entryPoints: files,
  outbase: ".",
  outdir: BUNDLES,
  bundle: true,
  external: READING_THEIR_OWN_FILES,
  platform: "node",
  target: "node20",
  sourcemap: true,
  sourcesContent: false,
});

const bundles = files.map((file) => join(BUNDLES, file.replace(/ts$/, "js")));
const options = [
  "--enable-source-maps",
  "--test",
  `--test-concurrency=${availableParallelism()}`,
  "--test-reporter=spec",
];
process.exitCode =
  spawnSync(process.execPath, [...options, ...bundles], { stdio: "inherit" }).status ?? 1;
