import { z } from "zod";
import { MatchInSeason } from "./match";

export const EventType = z.enum([
  "goal",
  "own_goal",
  "penalty",
  "yellow",
  "red",
  "sub",
]);
export type EventType = z.infer<typeof EventType>;

export const MatchEvent = z.object({
  matchId: z.string(),
  minute: z.int(),
  extra: z.int().nullable().describe("Added time: 2 in 45+2"),
  type: EventType,
  teamId: z.string().describe("The player's own team, in an own goal too"),
  playerId: z.string().nullable(),
  playerName: z.string(),
  relatedPlayerId: z.string().nullable(),
  relatedPlayerName: z
    .string()
    .nullable()
    .describe("Who assisted, or who went off"),
  scoreAfter: z
    .string()
    .nullable()
    .describe("Such as 2-1; null when the events do not add up to the score"),
});
export type MatchEvent = z.infer<typeof MatchEvent>;

export const LineupEntry = z.object({
  matchId: z.string(),
  teamId: z.string(),
  playerId: z.string().nullable(),
  playerName: z.string(),
  shirt: z.int().nullable(),
  position: z.string().nullable(),
  starter: z.boolean(),
});
export type LineupEntry = z.infer<typeof LineupEntry>;

export const StatKey = z.enum([
  "possession",
  "shots",
  "shots_on_target",
  "corners",
  "fouls",
]);
export type StatKey = z.infer<typeof StatKey>;

export const MatchStat = z.object({
  matchId: z.string(),
  key: StatKey,
  home: z.number(),
  away: z.number(),
});
export type MatchStat = z.infer<typeof MatchStat>;

export const MatchDetail = MatchInSeason.extend({
  events: z.array(MatchEvent),
  lineups: z.array(LineupEntry),
  stats: z.array(MatchStat),
  highlightId: z.string().nullable(),
});
export type MatchDetail = z.infer<typeof MatchDetail>;
