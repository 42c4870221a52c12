import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from "axios";
import { NotFound } from "./answers/lookUp";
import { answer, type Query } from "./routes";

export type ContentMode = "normal" | "slow" | "failing" | "empty";

export interface ContentStandIn {
  adapter: AxiosAdapter;
  mode: ContentMode;
  /** Each path that was asked for, with its query. */
  requests: string[];
}

// Longer than the app waits.
const SLOW_REPLY_MS = 12_000;

/** Waits as a slow network would, unless the caller gives up first. */
function linger({ signal }: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, SLOW_REPLY_MS);
    signal?.addEventListener?.("abort", () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

const emptyLists = (_key: string, value: unknown) =>
  Array.isArray(value) ? [] : value;

const refusal = (status: number, message: string) => ({
  status,
  data: JSON.stringify({ message }),
});

function replyTo(
  { url = "", params }: InternalAxiosRequestConfig,
  mode: ContentMode,
) {
  if (mode === "failing") return refusal(503, "The service is unavailable.");
  try {
    const body = answer(url, (params ?? {}) as Query);
    const data = JSON.stringify(
      body,
      mode === "empty" ? emptyLists : undefined,
    );
    return { status: 200, data };
  } catch (error) {
    if (error instanceof NotFound) return refusal(404, error.message);
    throw error;
  }
}

/** The content service as an axios adapter, which leaves the app's own handling under test. */
export function createContentStandIn(
  mode: ContentMode = "normal",
): ContentStandIn {
  const standIn: ContentStandIn = {
    mode,
    requests: [],
    async adapter(config) {
      const modeWhenAsked = standIn.mode;
      standIn.requests.push(axios.getUri({ ...config, baseURL: "" }));
      if (modeWhenAsked === "slow") await linger(config);

      const { status, data } = replyTo(config, modeWhenAsked);
      const headers = { "content-type": "application/json" };
      const response = { status, statusText: "", headers, data, config };
      if (config.validateStatus?.(status) ?? true) return response;
      throw new AxiosError(
        `Request failed with status code ${status}`,
        status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    },
  };
  return standIn;
}
