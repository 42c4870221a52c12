import {
  addEventListener,
  configure,
  refresh,
} from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Tells the query cache when the device is online, and when the app is in front. */
export function watchConnection(): void {
  // Left alone, NetInfo polls a Google address.
  configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const watch = AppState.addEventListener("change", (state) => {
      setFocused(state === "active");
      // iOS reports no change of network that happened in the background.
      if (state === "active") void refresh();
    });
    return () => watch.remove();
  });
}
