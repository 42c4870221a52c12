import fastifyRateLimit from "@fastify/rate-limit";
import plugin from "fastify-plugin";
import type { Settings } from "../../settings";
import { HttpError } from "../httpError";

export const rateLimit = plugin<Settings>(async (app, settings) => {
  await app.register(fastifyRateLimit, {
    max: settings.RATE_LIMIT,
    timeWindow: "1 minute",
    // A shared cache would hand one client's count to every other.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
    // Not 429: the app shows any 4xx on a search as "No Data".
    errorResponseBuilder: () =>
      new HttpError(503, "Too many requests came from this address."),
  });
});
