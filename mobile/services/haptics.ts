import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

const FEEDBACK = {
  saved: NotificationFeedbackType.Success,
  deleted: NotificationFeedbackType.Warning,
};

export function feel(event: keyof typeof FEEDBACK): void {
  notificationAsync(FEEDBACK[event]).catch(console.warn);
}
