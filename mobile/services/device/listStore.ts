import { createStore } from "zustand";
import type { DeviceDatabase } from "./DeviceDatabase";

type Statement = Parameters<DeviceDatabase["runAsync"]>;

/** A table's rows, held in memory for screens. They change only once the device has the change. */
export async function openListStore<Row>(
  db: DeviceDatabase,
  read: () => Promise<Row[]>,
) {
  const stored = await read();
  const rows = createStore(() => stored);
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function apply(statements: Statement[]) {
    for (const statement of statements) await db.runAsync(...statement);
    rows.setState(await read(), true);
  }

  /** Writes take turns, so that an older reading never replaces a newer one. */
  function write(...statements: Statement[]): Promise<void> {
    const done = lastWrite.then(() => apply(statements));
    lastWrite = done.catch(() => undefined);
    return done;
  }

  return { rows, write };
}
