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
  const client = create({ baseURL, adapter, timeout: REQUEST_TIMEOUT_MS });

  return async <Reply>(
    url: string,
    params: QueryParams,
    signal: AbortSignal,
  ) => {
    const { data } = await client.get<Reply>(url, { params, signal });
    // A Wi-Fi login page answers 200 too, and axios hands it over as text.
    if (typeof data !== "object" || data === null)
      throw new Error("The reply is not JSON");
    return data;
  };
}

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}
