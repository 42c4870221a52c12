import underPressure from "@fastify/under-pressure";
import type { preHandlerHookHandler } from "fastify";
import plugin from "fastify-plugin";
import type { Settings } from "../../settings";
import { HttpError } from "../httpError";
import { RETRY_AFTER_SECONDS } from "./errors";

const BUSY = "The service is busy.";

export const MAX_WAITING_QUERIES = 1000;

/** Refuses every request while the process itself is falling behind. */
export const loadShedding = plugin<Settings>(async (app, settings) => {
  await app.register(underPressure, {
    maxEventLoopDelay: settings.MAX_EVENT_LOOP_DELAY_MS,
    // Shedding lasts until the next sample, so a refused client returns after it.
    sampleInterval: RETRY_AFTER_SECONDS * 1000,
    message: BUSY,
    retryAfter: RETRY_AFTER_SECONDS,
  });
});

/** For routes that query: refuses at once what would only time out in the queue. */
export const shedWhenQueueIsFull: preHandlerHookHandler = (
  { server },
  _reply,
  next,
) => {
  const isFull = server.db.$client.waitingCount >= MAX_WAITING_QUERIES;
  next(isFull ? new HttpError(503, BUSY) : undefined);
};
