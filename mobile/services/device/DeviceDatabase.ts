type Params = (string | number | null)[];

/** The few expo-sqlite methods that the app uses. */
export interface DeviceDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: Params): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: Params): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
}

/** Calls `onWait` when it must wait for another copy of the app to close. */
export type OpenDatabase = (onWait: () => void) => Promise<DeviceDatabase>;

export const DATABASE_NAME = "centrespot.db";
