import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** How the tests and the benchmark start the machine's own Chromium. */
export function chromiumOptions(): LaunchOptions {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const onPath = PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its program.");
  }
  return { executablePath, args: ["--disable-quic", "--disable-gpu"] };
}
