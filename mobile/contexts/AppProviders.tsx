import { QueryClientProvider } from "@tanstack/react-query";
import { StartupNotice } from "components/Startup/StartupNotice";
import { useStartup } from "hooks/useStartup";
import { useSystemScheme } from "hooks/useSystemScheme";
import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import type { Services } from "services/runtime";
import { AppearanceProvider } from "./AppearanceProvider";
import { RuntimeContext } from "./RuntimeContext";
import { SchemeContext } from "./SchemeContext";

type Props = PropsWithChildren<{ services: Services }>;

export function AppProviders({ services, children }: Props) {
  const { startup, retry } = useStartup(services);
  const systemScheme = useSystemScheme();

  if (startup.phase !== "ready") {
    return (
      <SchemeContext value={systemScheme}>
        <StartupNotice startup={startup} onRetry={retry} />
      </SchemeContext>
    );
  }
  return (
    <RuntimeContext value={startup.runtime}>
      <QueryClientProvider client={startup.runtime.cache.queryClient}>
        <AppearanceProvider>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </AppearanceProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
