import { readSettings } from "@centrespot/server/settings";
import { expect, test } from "vitest";

const DATABASE_URL = "postgres://db/centrespot";

test("only the database's address is needed, and a blank setting takes its default", () => {
  const settings = readSettings({ DATABASE_URL, PORT: "", MEDIA_DIR: " " });
  expect(settings).toMatchObject({ PORT: 4000, LOG_LEVEL: "info" });
  expect(settings.MEDIA_DIR).toBeUndefined();
  expect(settings.METRICS_PORT).toBeUndefined();
  expect(settings.TRUSTED_PROXIES).toBeUndefined();
});

test.each([
  ["DATABASE_URL", ""],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["HOST", "http://localhost"],
  ["RATE_LIMIT", "0"],
  ["LOG_LEVEL", "loud"],
  ["MEDIA_DIR", import.meta.filename],
  ["MEDIA_DIR", `${import.meta.filename}/media`],
  ["TRUSTED_PROXIES", "10.0.0.1, the-proxy"],
  ["TRUSTED_PROXIES", "0.0.0.0/0"],
])("a bad %s is named in one line (case %#)", (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(
    new RegExp(`^${name} must [^.]+\\.$`),
  );
});
