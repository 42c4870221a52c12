import plugin from "fastify-plugin";
import { Histogram, Registry } from "prom-client";

declare module "fastify" {
  interface FastifyInstance {
    metrics: Registry;
  }
}

export const metrics = plugin((app, _options, done) => {
  app.decorate("metrics", new Registry());

  const durations = new Histogram({
    name: "http_request_duration_seconds",
    help: "Time taken to answer, by route and status",
    labelNames: ["route", "status"],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2, 10],
    registers: [app.metrics],
  });

  app.addHook("onResponse", (request, reply, next) => {
    durations.observe(
      { route: request.routeOptions.url ?? "none", status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    next();
  });
  done();
});
