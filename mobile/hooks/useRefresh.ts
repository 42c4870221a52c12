import { useEffect, useRef, useState } from "react";
import { refreshAll, type Remote } from "utils/remote";
import { useOnline } from "./useOnline";

/** A refresh that the fan asked for. Only this kind shows a spinner. */
export function useRefresh(remotes: readonly Remote<unknown>[]) {
  const online = useOnline();
  const [asked, setAsked] = useState(false);
  // Through a ref, or each reply would make a new handler and redraw the list that holds it.
  const latest = useRef(remotes);
  useEffect(() => {
    latest.current = remotes;
  });
  const onRefresh = () => {
    setAsked(true);
    void refreshAll(latest.current).finally(() => setAsked(false));
  };
  // Offline, the request waits for a connection, and the spinner should not.
  return { refreshing: asked && online, onRefresh };
}
