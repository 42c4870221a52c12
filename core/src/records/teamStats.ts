import { z } from "zod";
import { Figures, Form } from "./figures";
import { SeasonRef } from "./league";
import { Team } from "./team";

export const FormMatch = z.object({
  matchId: z.string(),
  opponent: z.string(),
  atHome: z.boolean(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
});
export type FormMatch = z.infer<typeof FormMatch>;

export const TeamStats = z.object({
  teamId: z.string(),
  seasonId: z.string().nullable().describe("Null for a team with no matches"),
  ...Figures.shape,
  adjustment: z.int().describe("Points added or deducted, included in points"),
  form: Form,
  formMatches: z.array(FormMatch).describe("The match behind each form mark"),
  home: Figures,
  away: Figures,
  position: z.int().nullable().describe("Null for a team outside the table"),
  tableSize: z.int(),
  positions: z
    .array(z.int().nullable())
    .describe("After matchday 1, 2 and so on; null before its first match"),
  team: Team,
  season: SeasonRef.nullable(),
  seasons: z.array(SeasonRef).describe("Every season it is in, newest first"),
});
export type TeamStats = z.infer<typeof TeamStats>;
