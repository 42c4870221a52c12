import { Server as TcpServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import plugin from "fastify-plugin";
import type { Settings } from "../../settings";

/**
 * An HTTP server's `close` cuts idle connections, and loses any request that is
 * on its way down one. So the port alone closes first. Fastify then ends each
 * reply with `Connection: close`, and busy clients hang up by themselves.
 */
export const drain = plugin<Settings>((app, { DRAIN_MS }, done) => {
  const { server } = app;

  app.addHook("preClose", async () => {
    // A reply begun earlier lacks that header, and its connection would linger.
    server.keepAliveTimeout = Math.max(DRAIN_MS, 1);
    const allHaveHungUp = new Promise((resolve) =>
      TcpServer.prototype.close.call(server, resolve),
    );
    await Promise.race([allHaveHungUp, sleep(DRAIN_MS, null, { ref: false })]);
  });
  done();
});
