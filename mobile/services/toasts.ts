import { createStore } from "zustand";

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const currentToast = createStore<Toast | null>(() => null);

export function showToast(message: string, action?: Toast["action"]): void {
  currentToast.setState({ message, action }, true);
}

export function dismissToast(): void {
  currentToast.setState(null, true);
}

export const WRITE_FAILED =
  "Couldn't save to this device. Free some space and try again.";

export function reportFailedWrite(): void {
  showToast(WRITE_FAILED);
}
