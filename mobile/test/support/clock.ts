import { runInThisContext } from "node:vm";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Stops time at noon on Saturday 17 October 2026, in whichever zone the tests run. */
export function stopClock() {
  jest.useFakeTimers({ now: new Date("2026-10-17T12:00") });
}

/** Puts the device in a time zone for the tests of one `describe`. */
export function inTimeZone(zone: string) {
  // A test's own process.env is a copy, which dates ignore.
  const env = runInThisContext("process.env");
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => void (env.TZ = zone));
  afterAll(() => void (env.TZ = ownZone));
}
