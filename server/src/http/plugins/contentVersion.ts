import plugin from "fastify-plugin";
import { Gauge } from "prom-client";
import { openDatabase, timeLimit } from "../../db/connection";
import { explainDatabaseFault } from "../../db/explainFault";
import type { Settings } from "../../settings";
import { VersionWatch } from "../versionWatch";

declare module "fastify" {
  interface FastifyInstance {
    contentVersion: VersionWatch;
  }
}

export const contentVersion = plugin<Settings>((app, settings, done) => {
  // Its own connection, so that no queue of fans' queries delays news of an import.
  const db = openDatabase(settings.DATABASE_URL, {
    max: 1,
    ...timeLimit(settings.DATABASE_TIMEOUT_MS),
  });
  const gauge = new Gauge({
    name: "content_version",
    help: "The last import that this process has seen",
    registers: [app.metrics],
  });

  const watch = new VersionWatch(db)
    .on("change", (version) => {
      gauge.set(version);
      app.log.info({ version }, "Serving a new content version");
    })
    .on("lost", (err) => {
      const reason = explainDatabaseFault(err);
      app.log.error({ err, reason }, "Lost the database");
    })
    .on("regained", () => app.log.warn("Regained the database"));

  app.decorate("contentVersion", watch);
  app.addHook("onReady", () => watch.start());
  app.addHook("onClose", () => {
    watch.stop();
    return db.$client.end();
  });
  done();
});
