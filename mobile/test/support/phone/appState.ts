import { EventEmitter } from "node:events";
import { AppState, type AppStateStatus } from "react-native";

const events = new EventEmitter();

// React Native's own mock takes listeners and never calls them.
AppState.addEventListener = (event, listener) => {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
};

export function setAppState(state: AppStateStatus) {
  events.emit("change", state);
}
