import { calendarDay } from "utils/dates";
import { useClockValue } from "./useClockValue";

/** The current date in the device's time zone. */
export function useToday(): string {
  return useClockValue(() => calendarDay(Date.now()));
}
