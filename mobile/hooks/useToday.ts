import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { calendarDay } from "utils/dates";

const subscribe = (notify: () => void) => focusManager.subscribe(notify);
const today = () => calendarDay(Date.now());

/** The device's day, read again whenever the app returns to the front. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, today);
}
