import plugin from "fastify-plugin";
import { Gauge } from "prom-client";
import { openDatabase, timeLimit, type Database } from "../../db/connection";
import type { Settings } from "../../settings";

declare module "fastify" {
  interface FastifyInstance {
    db: Database;
  }
}

export const database = plugin<Settings>((app, settings, done) => {
  const db = openDatabase(settings.DATABASE_URL, {
    max: settings.DATABASE_POOL_SIZE,
    ...timeLimit(settings.DATABASE_TIMEOUT_MS),
  });
  app.decorate("db", db);
  app.addHook("onClose", () => db.$client.end());

  new Gauge({
    name: "database_waiting_queries",
    help: "Queries waiting for a connection",
    registers: [app.metrics],
    collect() {
      this.set(db.$client.waitingCount);
    },
  });
  done();
});
