import closeWithGrace from "close-with-grace";
import type { FastifyInstance } from "fastify";
import { buildApp } from "../http/buildApp";
import { buildMetricsApp } from "../http/buildMetricsApp";
import { readSettings } from "../settings";
import { CommandError, runCommand } from "./runCommand";

// The app has given up on a request by then.
const LAST_REQUESTS_MS = 10_000;

async function listen(
  app: FastifyInstance,
  address: { host: string; port: number },
  settingNames: string,
): Promise<string> {
  await app.ready();
  return app.listen(address).catch(({ code }: NodeJS.ErrnoException) => {
    const reason = code === "EADDRINUSE" ? "the port is in use" : code;
    throw new CommandError(
      `Cannot listen on ${address.host}:${address.port} (${reason}). Check ${settingNames}.`,
    );
  });
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  const app = await buildApp(settings);
  const metricsApp = buildMetricsApp(app.metrics);
  const close = () => Promise.all([app.close(), metricsApp.close()]);

  try {
    const url = await listen(
      app,
      { host: settings.HOST, port: settings.PORT },
      "HOST and PORT",
    );
    const metricsUrl =
      settings.METRICS_PORT === undefined
        ? undefined
        : await listen(
            metricsApp,
            { host: settings.METRICS_HOST, port: settings.METRICS_PORT },
            "METRICS_HOST and METRICS_PORT",
          );
    closeWithGrace(
      { delay: settings.DRAIN_MS + LAST_REQUESTS_MS, logger: app.log },
      async ({ err, signal }) => {
        app.log[err ? "error" : "info"]({ err, signal }, "Stopping");
        await close();
      },
    );
    app.log.info({ url, metricsUrl }, "Ready");
  } catch (error) {
    await close();
    throw error;
  }
});
