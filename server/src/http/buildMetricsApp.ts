import Fastify, { type FastifyInstance } from "fastify";
import { collectDefaultMetrics, type Registry } from "prom-client";

/** A server apart, so that the public port never shows the metrics. */
export function buildMetricsApp(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return Fastify().get("/metrics", (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
