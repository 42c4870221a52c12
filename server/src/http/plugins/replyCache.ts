import type { FastifyRequest } from "fastify";
import plugin from "fastify-plugin";
import { Counter, Gauge } from "prom-client";
import { ReplyStore } from "../ReplyStore";
import { acceptsGzip, sendStoredReply, toStoredReply } from "../storedReply";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The reply can change with no import, as when a season ends. */
    dependsOnClock?: boolean;
  }
}

export const CLOCK_EXPIRY_MS = 30_000;

const getCacheKey = (request: FastifyRequest) =>
  acceptsGzip(request) ? `gzip ${request.url}` : request.url;

/** Caches the replies of every route in its scope, by URL, until the next import. */
export const replyCache = plugin((app, _options, done) => {
  let cache = new ReplyStore();
  // Replaced, not cleared: a query begun before the import ends up in the old one.
  app.contentVersion.on("change", () => (cache = new ReplyStore()));

  const misses = new Counter({
    name: "reply_cache_misses_total",
    help: "Cache misses that ran a database query",
    registers: [app.metrics],
  });
  new Gauge({
    name: "reply_cache_bytes",
    help: "Size of the cached replies, in bytes",
    registers: [app.metrics],
    collect() {
      this.set(cache.sizeInBytes);
    },
  });

  // Runs before validation, which a cached URL has already passed.
  app.addHook("preParsing", (request, reply, _payload, next) => {
    const stored = cache.get(getCacheKey(request));
    // Deferred until every ready socket has been read: writes cost less in a batch.
    if (stored) setImmediate(() => void sendStoredReply(reply, stored));
    else next();
  });

  app.addHook("onRoute", (route) => {
    const { handler, config } = route;
    const ttlMs = config?.dependsOnClock ? CLOCK_EXPIRY_MS : undefined;
    route.handler = async function (request, reply) {
      const loadReply = async () => {
        misses.inc();
        const result = await handler.call(this, request, reply);
        return toStoredReply(result, acceptsGzip(request));
      };
      const stored = await cache.getOrLoad(
        getCacheKey(request),
        loadReply,
        ttlMs,
      );
      return sendStoredReply(reply, stored);
    };
  });
  done();
});
