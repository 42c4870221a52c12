import { AppProviders } from "contexts/AppProviders";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType } from "react";
import { enableScreens } from "react-native-screens";
import type { Services } from "services/runtime";

const routes = require.context("./app");

/** The app as a function of its services. `Overlay` is drawn above every screen. */
export function createApp(services: Services, Overlay?: ComponentType) {
  void preventAutoHideAsync();
  // On by default only on phones. Without it, the web's hidden tabs still take the focus.
  enableScreens();

  return function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
        {Overlay && <Overlay />}
      </AppProviders>
    );
  };
}
