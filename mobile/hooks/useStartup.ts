import { FONT_FILES } from "constants/fonts";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { startRuntime, type Runtime, type Services } from "services/runtime";

export type Startup =
  | { phase: "starting" }
  | { phase: "openElsewhere" }
  | { phase: "failed"; reason: string }
  | { phase: "ready"; runtime: Runtime };

const STARTING: Startup = { phase: "starting" };

/** Holds the splash screen until the fonts and the device's data are in. */
export function useStartup(services: Services) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [progress, setProgress] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    startRuntime(services, () => setProgress({ phase: "openElsewhere" })).then(
      (runtime) => setProgress({ phase: "ready", runtime }),
      (error: Error) => setProgress({ phase: "failed", reason: error.message }),
    );
  }, [services, attempt]);

  const startup = fontsLoaded || fontError ? progress : STARTING;
  useEffect(() => {
    if (startup !== STARTING) hideSplash();
  }, [startup]);

  const retry = () => {
    setProgress(STARTING);
    setAttempt(attempt + 1);
  };
  return { startup, retry };
}
