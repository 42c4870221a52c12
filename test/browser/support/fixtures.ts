import { test as base, expect } from "@playwright/test";
import { findCast, getJson } from "../../support/cast";
import { countDeviceWrites } from "./deviceWrites";
import { watchForFaults } from "./faults";
import { TestPhone } from "./TestPhone";

const FAILED_LOAD = "Failed to load resource:";

const { SAMPLE_APP_URL: appUrl, SAMPLE_API_URL: apiUrl } = process.env;

/** A test on the sample, with a phone that has never opened the app. */
export const test = base.extend({
  /** For a test that cuts the network or asks for a missing page, which the browser itself logs. */
  expectsFailedLoads: [false, { option: true }],

  system: { appUrl, apiUrl },
  baseURL: ({ system }, use) => use(system.appUrl),
  api: ({ system }, use) => use((path) => getJson(system.apiUrl + path)),
  cast: async ({ system }, use) => use(await findCast(system.apiUrl)),

  phone: async ({ page, context, system, expectsFailedLoads }, use) => {
    const faults = watchForFaults(context, [system.appUrl, system.apiUrl]);
    await countDeviceWrites(page);
    await use(new TestPhone(page));
    await context.unrouteAll({ behavior: "wait" });

    const isExpected = (fault) =>
      expectsFailedLoads && fault.startsWith(FAILED_LOAD);
    expect(
      faults.filter((fault) => !isExpected(fault)),
      "errors in the page, and requests to other hosts",
    ).toEqual([]);
  },
});
