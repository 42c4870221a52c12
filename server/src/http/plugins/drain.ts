import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import plugin from "fastify-plugin";
import type { Settings } from "../../settings";

const CHECK_INTERVAL_MS = 20;

/**
 * Closing an idle connection loses a request that is already on its way. So the
 * server stays open for a moment first, in which Fastify ends each reply with
 * `Connection: close` and busy clients hang up by themselves.
 */
export const drain = plugin<Settings>((app, settings, done) => {
  const { server } = app;
  const countConnections = promisify(server.getConnections.bind(server));

  app.addHook("preClose", async () => {
    // A reply begun earlier lacks that header, and its connection would linger.
    server.keepAliveTimeout = Math.max(settings.DRAIN_MS, 1);
    const deadline = Date.now() + settings.DRAIN_MS;
    while (Date.now() < deadline && (await countConnections()) > 0) {
      await sleep(CHECK_INTERVAL_MS);
    }
  });
  done();
});
