import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** How the tests and the benchmark start the machine's own Chromium. */
export function chromiumOptions(): LaunchOptions {
  const chosen: string | undefined = process.env.CHROMIUM_PATH;
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  const onPath = folders.flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = (chosen ? [chosen] : onPath).find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its program.");
  }
  return { executablePath, args: ["--disable-quic", "--disable-gpu"] };
}
