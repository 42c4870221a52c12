import type { Scheme } from "constants/theme";
import type { ConsentChoice } from "services/ads/AdService";
import { createStore, type StoreApi } from "zustand";
import type { DeviceDatabase } from "./DeviceDatabase";

export interface AppPrefs {
  onboarded: boolean;
  adConsent: ConsentChoice | "unknown";
  lastInterstitialAt: string | null;
  appearance: Scheme | "system";
  hideScores: boolean;
}

interface Prefs extends AppPrefs {
  /** Takes effect at once, and rejects if the device could not keep it. */
  set: <Key extends keyof AppPrefs>(
    key: Key,
    value: AppPrefs[Key],
  ) => Promise<void>;
}

export type PrefsStore = StoreApi<Prefs>;

export async function openPrefs(db: DeviceDatabase): Promise<PrefsStore> {
  const [row] = await db.getAllAsync<AppPrefs>("select * from prefs", []);
  if (!row) throw new Error("The preferences on this device are missing.");

  return createStore<Prefs>((setState) => ({
    ...row,
    // SQLite keeps these as 0 and 1.
    onboarded: Boolean(row.onboarded),
    hideScores: Boolean(row.hideScores),

    async set(key, value) {
      setState({ [key]: value });
      await db.runAsync(`update prefs set ${key} = ?`, [
        typeof value === "boolean" ? Number(value) : value,
      ]);
    },
  }));
}
