import type { PushService } from "services/PushService";

export function createPushStandIn(
  log: (line: string) => void = console.debug,
): PushService {
  return {
    register() {
      log("Push stand-in: registered");
      return Promise.resolve();
    },
    onMessage() {
      log("Push stand-in: listening");
      return () => log("Push stand-in: stopped listening");
    },
  };
}
