import { fileURLToPath } from "node:url";
import { CommandError } from "@centrespot/server/commands/runCommand";
import { openDatabase } from "@centrespot/server/db/connection";
import { applyMigrations } from "@centrespot/server/db/migrate";
import { readSettings } from "@centrespot/server/settings";
import { announce } from "./announce";
import { createDatabaseIfAbsent } from "./createDatabase";
import { localDatabaseUrl } from "./databaseAddress";
import { startExpo } from "./expo";
import { requireFreePort } from "./ports";
import { launch } from "./processes";
import { provideSample } from "./provideSample";
import { startService } from "./service";
import { readAppSettings } from "./settings";

const SAMPLES_DIR = fileURLToPath(
  new URL("../.cache/samples", import.meta.url),
);

/** Readies the database, and returns the folder of media that goes with its content. */
async function prepareContent(url: string, ownMediaDir?: string) {
  await createDatabaseIfAbsent(url);
  const db = openDatabase(url);
  try {
    await applyMigrations(db);
    const { hasImports, mediaDir } = await provideSample(
      db,
      SAMPLES_DIR,
      new Date(),
      console.log,
    );
    return hasImports ? (ownMediaDir ?? mediaDir) : mediaDir;
  } finally {
    await db.$client.end();
  }
}

await launch(async () => {
  const { APP_PORT } = readAppSettings(process.env);
  const settings = readSettings({
    ...process.env,
    DATABASE_URL: localDatabaseUrl(),
  });
  if (settings.PORT === 0 || settings.PORT === APP_PORT) {
    throw new CommandError(`Set PORT to a fixed port other than ${APP_PORT}.`);
  }
  await requireFreePort(settings.PORT, "PORT");
  await requireFreePort(APP_PORT, "APP_PORT");

  const MEDIA_DIR = await prepareContent(
    settings.DATABASE_URL,
    settings.MEDIA_DIR,
  );
  const [serviceUrl] = await Promise.all([
    startService({ ...settings, MEDIA_DIR }),
    startExpo(APP_PORT, {
      EXPO_PUBLIC_API_PORT: String(settings.PORT),
      // A mode kept in .env is meant for `npm run dev:app`.
      EXPO_PUBLIC_CONTENT_STAND_IN: undefined,
    }),
  ]);
  announce(APP_PORT, `${serviceUrl}/docs`);
});
