import type { Page } from "@playwright/test";

declare global {
  var unansweredCalls: number;
}

/** On the web SQLite runs in a worker, which answers each call with one message. */
export async function countDeviceWrites(page: Page) {
  await page.addInitScript(() => {
    globalThis.unansweredCalls = 0;
    globalThis.Worker = class extends Worker {
      constructor(script: URL, options?: WorkerOptions) {
        super(script, options);
        this.addEventListener("message", () => globalThis.unansweredCalls--);
      }

      postMessage(call: unknown) {
        globalThis.unansweredCalls++;
        super.postMessage(call);
      }
    };
  });
}

/** A test can reload within a millisecond of a tap, which no fan can. */
export async function finishDeviceWrites(page: Page) {
  await page.waitForFunction(() => globalThis.unansweredCalls === 0);
}
