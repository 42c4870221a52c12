import { buildApp } from "@centrespot/server/http/buildApp";
import { readSettings } from "@centrespot/server/settings";
import { createTestDatabase } from "./database";

/** With these, a slow machine makes a test slow and never makes it fail. */
export const TEST_SETTINGS = {
  HOST: "127.0.0.1",
  PORT: "0",
  DATABASE_POOL_SIZE: "3",
  DATABASE_TIMEOUT_MS: "120000",
  MAX_EVENT_LOOP_DELAY_MS: "0",
  DRAIN_MS: "0",
};

/** The service in this process, listening, on a database that the caller provides. */
export async function startApp(environment: NodeJS.ProcessEnv) {
  const settings = readSettings({
    ...TEST_SETTINGS,
    LOG_LEVEL: "error",
    ...environment,
  });
  const app = await buildApp(settings);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return { app, url };
}

/** The service on an empty database of its own. `url` is where it listens. */
export async function startTestService(environment: NodeJS.ProcessEnv = {}) {
  const { db, url: databaseUrl, drop } = await createTestDatabase();
  const { app, url } = await startApp({
    DATABASE_URL: databaseUrl,
    ...environment,
  });

  /** The JSON of a 200, as of the latest import. Any other status throws. */
  async function get(path: string) {
    await app.contentVersion.refresh();
    const reply = await app.inject(path);
    if (reply.statusCode !== 200) {
      throw new Error(
        `GET ${path} answered ${reply.statusCode}: ${reply.body}`,
      );
    }
    return reply.json();
  }

  async function stop() {
    await app.close();
    await drop();
  }

  return { app, db, databaseUrl, url, get, stop };
}

export type TestService = Awaited<ReturnType<typeof startTestService>>;
