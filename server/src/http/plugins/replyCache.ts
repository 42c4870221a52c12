import type { FastifyRequest } from "fastify";
import plugin from "fastify-plugin";
import { LRUCache } from "lru-cache";
import { Counter, Gauge } from "prom-client";
import {
  acceptsGzip,
  sendStoredReply,
  toStoredReply,
  type StoredReply,
} from "../storedReply";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The answer can change with no import, as when a season ends. */
    dependsOnClock?: boolean;
  }
}

export const CACHE_BYTES = 32 * 1024 * 1024;
export const CLOCK_EXPIRY_MS = 30_000;
const BOOKKEEPING_BYTES = 1024;

const keyOf = (request: FastifyRequest) =>
  acceptsGzip(request) ? `gzip ${request.url}` : request.url;

const emptyCache = () =>
  new LRUCache<string, StoredReply, () => Promise<StoredReply>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }, key) =>
      body.length + key.length + BOOKKEEPING_BYTES,
    // Identical misses share one call. One that throws, as for a 404, stores nothing.
    fetchMethod: (_key, _expired, { context: load }) => load(),
    // A miss that is evicted while it waits still gets its answer.
    ignoreFetchAbort: true,
  });

/** Keeps the answers of every route in its scope, by URL, until the next import. */
export const replyCache = plugin((app, _options, done) => {
  let cache = emptyCache();
  // Replaced, not cleared: a query begun before the import ends up in the old one.
  app.contentVersion.on("change", () => (cache = emptyCache()));

  const misses = new Counter({
    name: "reply_cache_misses_total",
    help: "Answers that were asked of the database",
    registers: [app.metrics],
  });
  new Gauge({
    name: "reply_cache_bytes",
    help: "Memory that the kept answers take",
    registers: [app.metrics],
    collect() {
      this.set(cache.calculatedSize);
    },
  });

  // Ahead of validation, which a URL with a kept answer has already passed.
  app.addHook("preParsing", (request, reply, _payload, next) => {
    const stored = cache.get(keyOf(request));
    // Sent once every waiting request has been read: writes cost less in a batch.
    if (stored) setImmediate(() => void sendStoredReply(reply, stored));
    else next();
  });

  app.addHook("onRoute", (route) => {
    const { handler, config } = route;
    const ttl = config?.dependsOnClock ? CLOCK_EXPIRY_MS : undefined;
    route.handler = async function (request, reply) {
      const load = async () => {
        misses.inc();
        const answer = await handler.call(this, request, reply);
        return toStoredReply(answer, acceptsGzip(request));
      };
      const stored = await cache.forceFetch(keyOf(request), {
        context: load,
        ttl,
      });
      return sendStoredReply(reply, stored);
    };
  });
  done();
});
