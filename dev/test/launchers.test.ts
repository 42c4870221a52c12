import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { promisify } from "node:util";
import { withDatabaseName } from "@centrespot/server/db/connection";
import { runOnServer } from "@centrespot/server/test/support/database";
import { describe, expect, it, onTestFinished } from "vitest";
import { createDatabaseIfAbsent } from "../launch/createDatabase";
import { localDatabaseUrl } from "../launch/databaseAddress";

async function holdPort() {
  const server = createServer().listen(0);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return { port: String(port), release: () => void server.close() };
}

/** What a launcher that cannot start prints. Its database address leads nowhere. */
async function complaintOf(launcher: string, settings: NodeJS.ProcessEnv) {
  const held = await Promise.all([holdPort(), holdPort(), holdPort()]);
  for (const { release } of held) release();
  const [PORT, APP_PORT, closed] = held.map(({ port }) => port);
  const DATABASE_URL = `postgres://127.0.0.1:${closed}/none`;
  const outcome = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", `dev/launch/${launcher}.ts`],
    { env: { ...process.env, PORT, APP_PORT, DATABASE_URL, ...settings } },
  ).catch((failure) => failure);
  expect(outcome).toMatchObject({ code: 1, stdout: "" });
  return outcome.stderr.trim();
}

describe("one clear line", () => {
  it("says that PostgreSQL cannot be reached", async () => {
    expect(await complaintOf("everything", {})).toMatch(
      /^Cannot reach PostgreSQL .* README\.$/,
    );
  });

  it.each([
    ["everything", "PORT"],
    ["appAlone", "APP_PORT"],
  ])("from %s names a busy %s", async (launcher, setting) => {
    const { port, release } = await holdPort();
    onTestFinished(release);
    expect(await complaintOf(launcher, { [setting]: port })).toBe(
      `Port ${port} is in use. Stop what is using it, or set ${setting} to another port.`,
    );
  });

  it("lists the modes when one is misspelt", async () => {
    expect(
      await complaintOf("appAlone", { EXPO_PUBLIC_CONTENT_STAND_IN: "slwo" }),
    ).toBe(
      "EXPO_PUBLIC_CONTENT_STAND_IN must be one of normal, slow, failing, empty.",
    );
  });
});

it("creates an absent database whatever its name, and only once", async () => {
  const name = `Centrespot test-${randomUUID()}`;
  const url = withDatabaseName(localDatabaseUrl(), name);
  await createDatabaseIfAbsent(url);
  await createDatabaseIfAbsent(url);
  await expect(
    runOnServer(`drop database "${name}" with (force)`),
  ).resolves.toBeUndefined();
});
