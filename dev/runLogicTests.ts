import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

const FOLDERS = ["utils", "domain", "services", "store", "server", "dev"];

// Node 20's test runner takes no patterns.
const files = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(".test.ts"))
    .map((name) => join(folder, name)),
);

const options = [
  "--import",
  "tsx",
  "--test",
  `--test-concurrency=${availableParallelism()}`,
  "--test-reporter",
  "spec",
];
process.exitCode =
  spawnSync(process.execPath, [...options, ...files], { stdio: "inherit" }).status ?? 1;
