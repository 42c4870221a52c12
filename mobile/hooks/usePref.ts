import { useRuntime } from "contexts/RuntimeContext";
import type { AppPrefs } from "services/device/prefs";
import { reportFailedWrite } from "services/toasts";
import { useStore } from "zustand";

export function usePref<Key extends keyof AppPrefs>(key: Key) {
  const { prefs } = useRuntime();
  const value: AppPrefs[Key] = useStore(prefs, (state) => state[key]);
  const change = (next: AppPrefs[Key]) => {
    prefs.getState().set(key, next).catch(reportFailedWrite);
  };
  return [value, change] as const;
}
