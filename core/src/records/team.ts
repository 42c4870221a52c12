import { z } from "zod";

export const TeamRef = z
  .object({
    id: z.string(),
    name: z.string(),
    shortName: z.string(),
    crestUrl: z.string().nullable(),
    color: z.string().nullable().describe("The club's colour, as #rrggbb"),
  })
  .describe("A team as other records embed it");
export type TeamRef = z.infer<typeof TeamRef>;

export const Team = TeamRef.extend({
  country: z.string(),
  leagueIds: z.array(z.string()),
  leagueName: z
    .string()
    .nullable()
    .describe("Its main league, to tell namesakes apart"),
});
export type Team = z.infer<typeof Team>;
