import type { AxiosAdapter } from "axios";
import type { Scheme } from "constants/theme";
import { assertSecureAddress, resolveAddress } from "utils/addresses";
import { createApiClient } from "utils/http";
import { createAdRules } from "./ads/adRules";
import type { AdService } from "./ads/AdService";
import { watchConnection } from "./content/connection";
import { openContentCache } from "./content/contentCache";
import { createQueries } from "./content/queries";
import type { OpenDatabase } from "./device/DeviceDatabase";
import { openFollowedTeams } from "./device/followedTeams";
import { migrate } from "./device/migrations";
import { openPrefs } from "./device/prefs";
import { openRecentSearches } from "./device/recentSearches";
import { openSavedComparisons } from "./device/savedComparisons";
import type { PushService } from "./PushService";
import { createSlots } from "./slots";

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  /** For a development machine on the local network. */
  allowPlainHttp?: boolean;
  /** Carries requests in place of the network. */
  adapter?: AxiosAdapter;
  /** The address of the policy, when it is not the content service's page. */
  policyPage?: (scheme: Scheme) => string;
  openDatabase: OpenDatabase;
  ads?: AdService;
  push?: PushService;
}

export async function startRuntime(services: Services, onWait: () => void) {
  const {
    apiUrl,
    policyPage = (scheme: Scheme) =>
      resolveAddress(apiUrl, `/policy?theme=${scheme}`),
  } = services;
  if (!services.allowPlainHttp) assertSecureAddress(apiUrl);
  watchConnection();

  const db = await services.openDatabase(onWait);
  await migrate(db);
  const [prefs, comparisons, searches, followed, cache] = await Promise.all([
    openPrefs(db),
    openSavedComparisons(db),
    openRecentSearches(db),
    openFollowedTeams(db),
    openContentCache(db, apiUrl),
  ]);
  services.push?.register().catch(console.warn);

  return {
    apiUrl,
    policyPage,
    prefs,
    comparisons,
    searches,
    followed,
    cache,
    slots: createSlots(),
    queries: createQueries(createApiClient(apiUrl, services.adapter)),
    ads: services.ads && createAdRules(services.ads, prefs),
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
