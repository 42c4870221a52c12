import { maxHeaderSize } from "node:http";
import cors from "@fastify/cors";
import Fastify, { type FastifyInstance } from "fastify";
import type { Settings } from "../settings";
import { loggingOptions } from "./logging";
import { contentVersion } from "./plugins/contentVersion";
import { database } from "./plugins/database";
import { drain } from "./plugins/drain";
import { errors, sendError } from "./plugins/errors";
import { loadShedding } from "./plugins/loadShedding";
import { metrics } from "./plugins/metrics";
import { openApi } from "./plugins/openApi";
import { rateLimit } from "./plugins/rateLimit";
import { validation } from "./plugins/validation";
import { contentRoutes } from "./routes/content";
import { docsRoutes } from "./routes/docs";
import { healthRoutes } from "./routes/health";
import { mediaRoutes } from "./routes/media";
import { policyRoutes } from "./routes/policy";

/** The whole service, not yet listening. It first reaches the database in `ready()`. */
export async function buildApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    ...loggingOptions(settings.LOG_LEVEL),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: sendError,
    return503OnClosing: false,
    // An overlong id is left to its schema, whose refusal names it.
    routerOptions: { maxParamLength: maxHeaderSize },
  });

  await app
    .register(cors, { methods: ["GET", "HEAD"] })
    .register(errors)
    .register(validation)
    .register(openApi)
    .register(metrics)
    .register(database, settings)
    .register(contentVersion, settings)
    .register(rateLimit, settings)
    .register(loadShedding, settings)
    .register(drain, settings);

  await app
    .register(contentRoutes)
    .register(healthRoutes)
    .register(policyRoutes)
    .register(docsRoutes)
    .register(mediaRoutes, settings);

  return app;
}
