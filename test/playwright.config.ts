import { defineConfig } from "@playwright/test";
import { launchOptions } from "./support/chromium";
import { PHONE_SIZE } from "./support/Phone";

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
    launchOptions: launchOptions(),
    viewport: PHONE_SIZE,
    // Far from every league, so that a time shown in the wrong zone stands out.
    timezoneId: "Pacific/Auckland",
    screenshot: "only-on-failure",
  },
});
