import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";

import { addServiceWorker } from "./offlineBuild";
import { buildServer } from "./serverBuild";

rmSync("dist", { recursive: true, force: true });

execFileSync(
  process.execPath,
  ["dev/expo.cjs", "export", "--platform", "web", "--output-dir", "dist/web"],
  { stdio: "inherit" },
);

buildServer("dist/server");

void addServiceWorker("dist/web");
