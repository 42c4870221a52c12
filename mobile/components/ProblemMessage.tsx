import { useAnnouncement } from "hooks/useAnnouncement";
import type { Problem } from "utils/remote";
import { Message } from "./Message";

const MESSAGES = {
  offline: {
    icon: "cloud-offline-outline",
    title: "You're offline",
    hint: "This will load when you reconnect.",
  },
  gone: {
    icon: "help-circle-outline",
    title: "No longer available",
    hint: "It may have been removed. Go back and pick another.",
  },
  unreachable: {
    icon: "alert-circle-outline",
    title: "Can't reach server",
    hint: "Check your connection, or give it a moment.",
  },
} as const;

export function ProblemMessage({
  problem,
  onRetry,
}: {
  problem: Problem;
  onRetry: () => void;
}) {
  useAnnouncement(MESSAGES[problem].title);
  const retry =
    problem === "unreachable"
      ? { title: "Retry", onPress: onRetry }
      : undefined;
  return <Message {...MESSAGES[problem]} action={retry} />;
}
