import type { DeviceDatabase } from "services/device/DeviceDatabase";
import initSqlJs from "sql.js";

const sqlite = initSqlJs();

/** Real SQLite in memory: empty, or opened from a file's bytes. */
export async function openStorage(file?: Uint8Array) {
  const db = new (await sqlite).Database(file);

  const methods: DeviceDatabase = {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, params) => void db.run(sql, params),
    async getAllAsync(sql, params) {
      const rows = [];
      db.each(sql, params, (row) => rows.push(row));
      return rows;
    },
    async withTransactionAsync(work) {
      db.exec("begin");
      try {
        await work();
        db.exec("commit");
      } catch (error) {
        db.exec("rollback");
        throw error;
      }
    },
  };

  return {
    ...methods,
    file: (): Uint8Array => db.export(),
    refuseWrites: () => db.exec("pragma query_only = on"),
    acceptWrites: () => db.exec("pragma query_only = off"),
  };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;
