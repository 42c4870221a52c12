import { DateTime } from "luxon";

export function endOfDay(day: string, timeZone: string | null): Date {
  return DateTime.fromISO(day, { zone: timeZone ?? "utc" })
    .endOf("day")
    .toJSDate();
}
