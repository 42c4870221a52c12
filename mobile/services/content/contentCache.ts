import { QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { experimental_createQueryPersister as createPersister } from "@tanstack/react-query-persist-client";
import { FRESH_FOR_MS, OFFLINE_MAX_AGE_MS } from "constants/limits";
import Constants from "expo-constants";
import type { DeviceDatabase } from "services/device/DeviceDatabase";
import { replyStorage } from "services/device/replyStorage";
import { KEPT_OFFLINE } from "./queries";

/** The query cache, filled from the device and written back to it reply by reply. */
export async function openContentCache(db: DeviceDatabase, apiUrl: string) {
  const persister = createPersister({
    storage: replyStorage(db),
    maxAge: OFFLINE_MAX_AGE_MS,
    buster: `${Constants.expoConfig?.version} ${apiUrl}`,
  });

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess(_reply, { queryKey }) {
        if (!KEPT_OFFLINE.includes(queryKey[0])) return;
        persister.persistQueryByKey(queryKey, queryClient).catch(console.warn);
      },
    }),
    defaultOptions: {
      // A second try could hold the error back past its ten seconds, so retrying is the fan's call.
      queries: {
        retry: false,
        staleTime: FRESH_FOR_MS,
        gcTime: OFFLINE_MAX_AGE_MS,
      },
    },
  });
  await persister.restoreQueries(queryClient).catch(console.warn);

  /** Drops every reply whose key starts with the one given. */
  async function forget(queryKey: QueryKey) {
    queryClient.removeQueries({ queryKey });
    await persister.removeQueries({ queryKey });
  }

  return { queryClient, forget };
}
