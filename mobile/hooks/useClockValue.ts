import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribeToAppFocus = (listener: () => void) =>
  focusManager.subscribe(listener);

/** A value derived from the clock, recomputed on each render and when the app returns to the foreground. */
export function useClockValue<Value extends string | boolean>(
  getValue: () => Value,
): Value {
  return useSyncExternalStore(subscribeToAppFocus, getValue);
}
