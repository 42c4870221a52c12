import { openDatabaseAsync } from "expo-sqlite";
import { DATABASE_NAME, type OpenDatabase } from "./DeviceDatabase";

// On a reload the old page lets go within this time, and there is nothing to explain.
const EXPLAIN_WAIT_AFTER_MS = 1000;

let turn: Promise<void> | undefined;

/** A browser lets one tab at a time open the file, so tabs queue on a lock held until closing. */
function takeTurn(): Promise<void> {
  return new Promise((granted) => {
    void navigator.locks.request(
      DATABASE_NAME,
      () => new Promise(() => granted()),
    );
  });
}

export const openDeviceDatabase: OpenDatabase = async (onWait) => {
  if (!isSecureContext) {
    throw new Error(
      "A browser stores data only for https or localhost. Open the app at such an address.",
    );
  }
  const explanation = setTimeout(onWait, EXPLAIN_WAIT_AFTER_MS);
  await (turn ??= takeTurn());
  clearTimeout(explanation);
  return openDatabaseAsync(DATABASE_NAME);
};
