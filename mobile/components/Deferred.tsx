import { useDeferredValue, type PropsWithChildren } from "react";

/** Draws its content just after the first paint, so that what is below the fold never delays what is above. */
export function Deferred({ children }: PropsWithChildren) {
  const painted = useDeferredValue(true, false);
  return painted ? children : null;
}
