import { openDatabaseAsync } from "expo-sqlite";
import { DATABASE_NAME, type OpenDatabase } from "./DeviceDatabase";

export const openDeviceDatabase: OpenDatabase = () =>
  openDatabaseAsync(DATABASE_NAME);
