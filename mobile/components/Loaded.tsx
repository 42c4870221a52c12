import type { ReactNode } from "react";
import type { Remote } from "utils/remote";
import { Message } from "./Message";

interface Props<Data> {
  remote: Remote<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows content once there is some, and until then a skeleton or the reason there is none. */
export function Loaded<Data>({ remote, skeleton, children }: Props<Data>) {
  if (remote.data !== undefined) return children(remote.data);

  switch (remote.problem) {
    case null:
      return skeleton;
    case "offline":
      return (
        <Message
          icon="cloud-offline-outline"
          title="You're offline"
          hint="This will load when you reconnect."
        />
      );
    case "gone":
      return (
        <Message
          icon="help-circle-outline"
          title="No longer available"
          hint="It may have been removed. Go back and pick another."
        />
      );
    case "unreachable":
      return (
        <Message
          icon="alert-circle-outline"
          title="Can't reach server"
          hint="Check your connection, or give it a moment."
          action={{ title: "Retry", onPress: () => void remote.refresh() }}
        />
      );
  }
}
