import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/serve.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism(),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Stockholm",
    // Also in contexts that a test makes. A worker is slow to fill, and gets past `page.route`.
    serviceWorkers: "block",
    actionTimeout: 10_000,
    screenshot: "only-on-failure",
  },
});
