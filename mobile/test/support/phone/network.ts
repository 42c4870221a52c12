import { DeviceEventEmitter, NativeModules } from "react-native";

const WIFI = { type: "wifi", isConnected: true };
const AIRPLANE_MODE = { type: "none", isConnected: false };

let connection = WIFI;

// Only NetInfo's native half is replaced, so its configuration is under test.
NativeModules.RNCNetInfo.getCurrentState = async () => connection;

beforeEach(() => setConnected(true));

/** As on iOS, which tells an app in the background nothing. */
export function setConnectedSilently(connected: boolean) {
  connection = connected ? WIFI : AIRPLANE_MODE;
}

export function setConnected(connected: boolean) {
  setConnectedSilently(connected);
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", connection);
}
