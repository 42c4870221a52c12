import { z } from "zod";

export const GivenForecast = z.object({
  available: z.literal(true),
  chances: z
    .object({ home: z.int(), draw: z.int(), away: z.int() })
    .describe("Whole percentages that add to 100"),
  scores: z
    .array(z.object({ home: z.int(), away: z.int(), chance: z.int() }))
    .describe("The three likeliest, each with its whole percentage"),
  record: z
    .object({
      leagueName: z.string(),
      matches: z.int(),
      favouriteWon: z.int(),
    })
    .nullable()
    .describe("Past matches of that league, each forecast from earlier days"),
});
export type GivenForecast = z.infer<typeof GivenForecast>;

export const WithheldForecast = z.object({
  available: z.literal(false),
  reason: z.enum(["unconnected", "too_few_results"]),
});
export type WithheldForecast = z.infer<typeof WithheldForecast>;

export const Forecast = z.discriminatedUnion("available", [
  GivenForecast,
  WithheldForecast,
]);
export type Forecast = z.infer<typeof Forecast>;
