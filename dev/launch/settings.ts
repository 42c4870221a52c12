import { CommandError } from "@centrespot/server/commands/runCommand";
import { z } from "zod";

const oneOf = <const Choice extends string>(...choices: Choice[]) =>
  z.enum(choices, { error: `must be one of ${choices.join(", ")}` }).optional();

const AppSettings = z.object({
  APP_PORT: z.coerce
    .number({ error: "must be a whole number from 1 to 65535" })
    .int()
    .min(1)
    .max(65_535)
    .default(8081),
  EXPO_PUBLIC_CONTENT_STAND_IN: oneOf("normal", "slow", "failing", "empty"),
  EXPO_PUBLIC_ADS_STAND_IN: oneOf("succeeding", "failing", "slow", "none"),
});

/** A variable that is set to nothing counts as not set. */
export function readAppSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).filter(([, text]) => text);
  const { data, error } = AppSettings.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new CommandError(
    error.issues
      .map(({ path, message }) => `${path.join()} ${message}.`)
      .join(" "),
  );
}
