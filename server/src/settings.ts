import { existsSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { z } from "zod";
import { CommandError } from "./commands/runCommand";

const wholeNumber = (min: number, max = 1_000_000_000) =>
  z.coerce
    .number({ error: `must be a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);

const Port = wholeNumber(0, 65_535);

const Host = z.union([z.ipv4(), z.ipv6(), z.hostname()], {
  error: "must be an IP address or a host name",
});

const Folder = z
  .string()
  .transform((path) => resolve(path))
  .refine(
    (path) => existsSync(path) && statSync(path).isDirectory(),
    "must be a folder that exists",
  );

const Network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const Networks = z
  .string()
  .transform((list) => list.split(",").map((network) => network.trim()))
  .refine(
    (networks) => z.array(Network).safeParse(networks).success,
    "must be IP addresses or CIDR ranges, separated by commas",
  )
  .refine(
    (networks) => !networks.some((network) => network.endsWith("/0")),
    "must not cover every address",
  );

const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"] as const;

const Settings = z.object({
  DATABASE_URL: z.string({ error: "must be PostgreSQL's address" }),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(10),
  DATABASE_TIMEOUT_MS: wholeNumber(1).default(4000),
  HOST: Host.default("0.0.0.0"),
  PORT: Port.default(4000),
  METRICS_HOST: Host.default("127.0.0.1"),
  METRICS_PORT: Port.optional(),
  MEDIA_DIR: Folder.optional(),
  TRUSTED_PROXIES: Networks.optional(),
  RATE_LIMIT: wholeNumber(1).default(1_000_000),
  MAX_EVENT_LOOP_DELAY_MS: wholeNumber(0).default(500),
  DRAIN_MS: wholeNumber(0).default(1000),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, { error: `must be one of ${LOG_LEVELS.join(", ")}` })
    .default("info"),
});
export type Settings = z.infer<typeof Settings>;

/** A variable that is set to nothing, as in `PORT=`, counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, text]) => text?.trim());
  const parsed = Settings.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(
    ({ path, message }) => `${String(path[0])} ${message}.`,
  );
  throw new CommandError([...new Set(problems)].join(" "));
}
