import type { BrowserContext } from "@playwright/test";

/** Collects console errors, uncaught errors and requests to any origin but the given ones. */
export function watchForFaults(context: BrowserContext, origins: string[]) {
  const faults: string[] = [];
  context.on("console", (message) => {
    if (message.type() === "error") faults.push(message.text());
  });
  context.on("weberror", (uncaught) => faults.push(String(uncaught.error())));
  context.on("request", (request) => {
    const { host, origin } = new URL(request.url());
    if (host && !origins.includes(origin))
      faults.push(`Request to ${request.url()}`);
  });
  return faults;
}
