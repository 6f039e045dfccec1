import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";

const WHOLE_BROWSERS = ["chromium", "chromium-browser", "google-chrome"];
const ARGUMENTS = ["--disable-quic", "--disable-gpu"];
/** Optimising such a page's scripts, or collecting its garbage often, takes longer than it saves. */
const FOR_SHORT_LIVES = [
  "--no-maglev",
  "--no-turbofan",
  "--min-semi-space-size=32",
  "--initial-old-space-size=256",
  "--single-threaded-gc",
];

function firstInstalled(names: string[]): string {
  const chosen: string | undefined = process.env.CHROMIUM_PATH;
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  const program = (chosen ? [chosen] : onPath).find(existsSync);
  if (!program) {
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its program.");
  }
  return program;
}

/** The machine's own Chromium, as people run it. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath: firstInstalled(WHOLE_BROWSERS),
  args: ARGUMENTS,
});

/** For pages that live a few seconds. The headless shell starts no toolbar for each of them. */
export const lightChromiumOptions = (): LaunchOptions => ({
  executablePath: firstInstalled(["chromium-headless-shell", ...WHOLE_BROWSERS]),
  args: [...ARGUMENTS, `--js-flags=${FOR_SHORT_LIVES.join(" ")}`],
});
