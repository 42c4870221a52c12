import { create, isAxiosError, type AxiosAdapter } from "axios";
import { REQUEST_TIMEOUT_MS } from "constants/limits";

export type QueryParams = Record<string, string | number | undefined>;

export type ApiClient = <Reply>(
  url: string,
  params: QueryParams,
  signal: AbortSignal,
) => Promise<Reply>;

export function createApiClient(
  baseURL: string,
  adapter?: AxiosAdapter,
): ApiClient {
  const client = create({ baseURL, adapter });

  return async <Reply>(
    url: string,
    params: QueryParams,
    signal: AbortSignal,
  ) => {
    // Not axios's timeout: on iOS that counts only silence, so a trickle would never end.
    const request = new AbortController();
    const abort = () => request.abort();
    const deadline = setTimeout(abort, REQUEST_TIMEOUT_MS);
    signal.addEventListener("abort", abort);

    const { data } = await client
      .get<Reply>(url, { params, signal: request.signal })
      .finally(() => clearTimeout(deadline));
    // A Wi-Fi login page answers 200 too, and axios hands it over as text.
    if (typeof data !== "object" || data === null)
      throw new Error("The reply is not JSON");
    return data;
  };
}

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}
