import { onlineManager } from "@tanstack/react-query";
import { AppProviders } from "contexts/AppProviders";
import { renderRouter, screen } from "expo-router/testing-library";
import { migrate } from "services/device/migrations";
import { openPrefs, type AppPrefs } from "services/device/prefs";
import type { Services } from "services/runtime";
import { dismissToast } from "services/toasts";
import {
  createAdStandIn,
  type AdStandIn,
} from "../../../dev/standIns/ads/adStandIn";
import { settle } from "./gestures";
import { setConnected } from "./phone/network";
import { openStorage, type Storage } from "./phone/storage";
import { createService, type Service } from "./service";

export const API_URL = "https://api.centrespot.test";

export let service: Service;
export let ads: AdStandIn;
export let storage: Storage;

// Unless a test says otherwise, the fan has been here before and has allowed personalised ads.
beforeEach(async () => {
  service = createService();
  ads = createAdStandIn();
  await installAfresh();
  await migrate(storage);
  await storePrefs({ onboarded: true, adConsent: "granted" });
});

export async function installAfresh() {
  storage = await openStorage();
}

export async function storePrefs(prefs: Partial<AppPrefs>) {
  const { set } = (await openPrefs(storage)).getState();
  for (const [key, value] of Object.entries(prefs)) await set(key, value);
}

/** Starts the app cold, on its real routes, as if from this link. */
export async function launch(link = "/", changes: Partial<Services> = {}) {
  // These two live in modules, which a new process would load afresh.
  dismissToast();
  onlineManager.setOnline(true);

  const services = {
    apiUrl: API_URL,
    adapter: service.adapter,
    openDatabase: async () => storage,
    ads,
    ...changes,
  };
  const { Overlay } = ads;
  renderRouter("./app", {
    initialUrl: link,
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        {children}
        <Overlay />
      </AppProviders>
    ),
  });
  await settle();
}

/** Ends the app as a phone does, with no last word: only what is already stored remains. */
async function quit() {
  const file = storage.file();
  await screen.unmountAsync();
  storage = await openStorage(file);
  ads = createAdStandIn();
}

export async function relaunch(link?: string) {
  await quit();
  await launch(link);
}

/** Opens the app again in airplane mode, after it has been closed for this long. */
export async function relaunchOffline(link?: string, closedForMs = 0) {
  await quit();
  jest.setSystemTime(Date.now() + closedForMs);
  setConnected(false);
  await launch(link);
}
