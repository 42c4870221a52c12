import { z } from "zod";
import { SeasonRef } from "./league";
import { TeamRef } from "./team";

export const Player = z.object({
  id: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  nationality: z.string().nullable(),
  birthDate: z.iso.date().nullable(),
  position: z.string().nullable(),
  shirt: z.int().nullable(),
  teamId: z.string().nullable(),
  team: TeamRef.nullable(),
});
export type Player = z.infer<typeof Player>;

const figure = z.int().nullable().describe("Null when it is not known");

export const PlayerFigures = z.object({
  appearances: figure,
  goals: figure,
  assists: figure,
  minutes: figure,
  yellow: figure,
  red: figure,
});
export type PlayerFigures = z.infer<typeof PlayerFigures>;

export const PlayerSeasonStat = z.object({
  playerId: z.string(),
  seasonId: z.string(),
  ...PlayerFigures.shape,
  season: SeasonRef,
  team: TeamRef.nullable(),
});
export type PlayerSeasonStat = z.infer<typeof PlayerSeasonStat>;

export const PlayerDetail = Player.extend({
  seasonStats: z
    .array(PlayerSeasonStat)
    .describe("One row per season and club: current first, then newest first"),
});
export type PlayerDetail = z.infer<typeof PlayerDetail>;
