import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { lightChromiumOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/serve.ts",
  fullyParallel: true,
  forbidOnly: true,
  // One more than there are cores, since a test often waits for an animation or a timer.
  workers: availableParallelism() + 1,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: lightChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Stockholm",
    // Also in contexts that a test makes. A worker is slow to fill, and gets past `page.route`.
    serviceWorkers: "block",
    actionTimeout: 10_000,
    screenshot: "only-on-failure",
  },
});
