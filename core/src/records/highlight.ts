import { z } from "zod";

export const Highlight = z.object({
  id: z.string(),
  matchId: z.string().nullable(),
  title: z.string(),
  homeTeam: z.string(),
  awayTeam: z.string(),
  score: z.string().nullable().describe("Such as 2-1"),
  thumbnailUrl: z.string(),
  videoUrl: z.string(),
  durationSec: z.int(),
  publishedAt: z.iso.datetime(),
  credit: z.string().nullable().describe("The credit of its match's league"),
});
export type Highlight = z.infer<typeof Highlight>;
