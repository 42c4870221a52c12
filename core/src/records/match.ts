import { z } from "zod";
import { SeasonRef } from "./league";
import { TeamRef } from "./team";

export const MatchStatus = z.enum([
  "scheduled",
  "live",
  "finished",
  "postponed",
]);
export type MatchStatus = z.infer<typeof MatchStatus>;

export const Match = z.object({
  id: z.string(),
  seasonId: z.string(),
  matchday: z.int().describe("Counted within its stage"),
  stage: z.string().nullable().describe("Null in the regular phase"),
  kickoff: z.iso.datetime().nullable(),
  date: z.iso
    .date()
    .nullable()
    .describe("The day at the ground, which may be known before the time is"),
  status: MatchStatus,
  homeTeamId: z.string(),
  awayTeamId: z.string(),
  homeScore: z.int().nullable(),
  awayScore: z.int().nullable(),
  htHome: z.int().nullable(),
  htAway: z.int().nullable(),
  awarded: z.boolean().describe("Whether the score was set off the pitch"),
  note: z.string().nullable(),
  homeTeam: TeamRef,
  awayTeam: TeamRef,
});
export type Match = z.infer<typeof Match>;

export const MatchInSeason = Match.extend({ season: SeasonRef });
export type MatchInSeason = z.infer<typeof MatchInSeason>;
