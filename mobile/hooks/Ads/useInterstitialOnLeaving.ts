import { onlineManager } from "@tanstack/react-query";
import { useRuntime } from "contexts/RuntimeContext";
import { useEffect } from "react";

/** The ad follows the screen's closing, so it never delays Back or interrupts a link onward. */
export function useInterstitialOnLeaving(): void {
  const { ads } = useRuntime();
  useEffect(() => {
    const show = ads?.prepareInterstitial();
    return () => {
      if (onlineManager.isOnline()) show?.();
    };
  }, [ads]);
}
