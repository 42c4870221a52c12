import { DateTime } from "luxon";
import { memoize } from "./memoize";

// Asking the system for a zone's offset is slow, and many matches share a kickoff.
const readerFor = memoize((zone: string) =>
  memoize((iso: string) => {
    const local = DateTime.fromISO(iso, { zone });
    return { instant: local.toJSDate(), day: local.toISODate() };
  }),
);

/** `clock` is an ISO time, read in the zone unless it has an offset of its own. */
export function atLocalTime(day: string, clock: string, zone: string) {
  return readerFor(zone)(`${day}T${clock}`);
}

/** The time on the zone's clocks, with its offset in the hour that a clock change repeats. */
export function clockAt(instant: Date, zone: string): string {
  const local = DateTime.fromJSDate(instant, { zone });
  const seconds = local.second + local.millisecond > 0 ? ":ss.SSS" : "";
  const offset = local.getPossibleOffsets().length > 1 ? "ZZ" : "";
  return local.toFormat(`HH:mm${seconds}${offset}`, { locale: "en" });
}
