import { defineConfig } from "@playwright/test";
import { createLaunchOptions } from "./support/chromium";
import { PHONE_SIZE } from "./support/Phone";

// Chromium 156's renderer can deadlock when a raster worker yields to V8's
// background compiler: the pending frame is never activated.
const DISABLE_V8_BACKGROUND_THREADS = "--js-flags=--single-threaded";

export default defineConfig({
  testDir: "browser",
  outputDir: ".cache/results",
  globalSetup: "./browser/support/globalSetup.ts",
  fullyParallel: true,
  workers: "75%",
  reporter: "list",
  // Generous, because no test measures time: these only end a hang.
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    actionTimeout: 45_000,
    launchOptions: createLaunchOptions([DISABLE_V8_BACKGROUND_THREADS]),
    viewport: PHONE_SIZE,
    // Far from every league, so that a time shown in the wrong zone stands out.
    timezoneId: "Pacific/Auckland",
    screenshot: "only-on-failure",
  },
});
