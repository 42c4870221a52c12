import { chromium, type BrowserContextOptions } from "@playwright/test";
import { findCast, type Cast } from "./cast";
import { createLaunchOptions } from "./chromium";
import { Phone, PHONE_SIZE } from "./Phone";
import { startSampleSystem, type System } from "./system";

export interface Stage {
  system: System;
  cast: Cast;
  /** Runs the work on a phone that has never opened the app. */
  withPhone: <Result>(
    work: (phone: Phone) => Promise<Result>,
    options?: BrowserContextOptions,
  ) => Promise<Result>;
}

/** For commands outside the test runner: a build on the sample and a browser, both gone afterwards. */
export async function withStage(
  build: string,
  work: (stage: Stage) => Promise<void>,
): Promise<void> {
  const system = await startSampleSystem(build);
  try {
    const cast = await findCast(system.apiUrl);
    const browser = await chromium.launch(createLaunchOptions());
    await work({
      system,
      cast,
      async withPhone(use, options) {
        const page = await browser.newPage({
          baseURL: system.appUrl,
          viewport: PHONE_SIZE,
          ...options,
        });
        return use(new Phone(page)).finally(() => page.close());
      },
    }).finally(() => browser.close());
  } finally {
    await system.stop();
  }
}
