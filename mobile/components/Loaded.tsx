import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Remote } from "utils/remote";
import { ProblemMessage } from "./ProblemMessage";

interface Props<Data> {
  remote: Remote<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows content once there is some, and until then a skeleton or the reason there is none. */
export function Loaded<Data>({ remote, skeleton, children }: Props<Data>) {
  const client = useQueryClient();
  // A screen's requests tend to fail together, so one Retry repeats them all.
  const retry = () =>
    void client.refetchQueries({
      type: "active",
      predicate: ({ state }) => state.status === "error",
    });

  if (remote.data !== undefined) return children(remote.data);
  if (!remote.problem) return skeleton;
  return <ProblemMessage problem={remote.problem} onRetry={retry} />;
}
