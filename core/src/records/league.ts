import { z } from "zod";
import { TeamRef } from "./team";

export const Season = z.object({
  id: z.string(),
  leagueId: z.string(),
  label: z.string(),
  startDate: z.iso.date().nullable(),
  endDate: z.iso.date().nullable(),
  isCurrent: z.boolean(),
});
export type Season = z.infer<typeof Season>;

export const League = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  country: z.string(),
  credit: z.string().nullable().describe("Where the figures come from"),
  seasons: z.array(Season).describe("Current first, then newest first"),
});
export type League = z.infer<typeof League>;

export const SeasonRef = z
  .object({
    id: z.string(),
    label: z.string(),
    leagueId: z.string(),
    leagueName: z.string(),
    credit: z.string().nullable(),
  })
  .describe("A season as other records embed it");
export type SeasonRef = z.infer<typeof SeasonRef>;

export const TieBreak = z.enum(["goal_difference", "head_to_head"]);
export type TieBreak = z.infer<typeof TieBreak>;

export const Zone = z
  .object({ from: z.int(), to: z.int(), name: z.string() })
  .describe("A run of table positions that means something");
export type Zone = z.infer<typeof Zone>;

export const Adjustment = z.object({
  team: TeamRef,
  points: z.int().describe("Negative for a deduction"),
  date: z.iso.date().nullable(),
  reason: z.string().nullable(),
});
export type Adjustment = z.infer<typeof Adjustment>;

export const SeasonDetail = Season.extend({
  league: League.omit({ seasons: true }),
  tieBreak: TieBreak,
  zones: z.array(Zone),
  adjustments: z.array(Adjustment),
  hasLaterStages: z
    .boolean()
    .describe("Whether some matches lie outside the table"),
  lastMatchday: z
    .int()
    .describe("The highest regular matchday with a result, or 0"),
});
export type SeasonDetail = z.infer<typeof SeasonDetail>;
