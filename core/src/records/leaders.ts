import { z } from "zod";
import { Player } from "./player";
import { TeamRef } from "./team";

export const Leader = z.object({
  rank: z.int().describe("Level players share a rank"),
  total: z.int().describe("For all the player's clubs in that season"),
  player: Player.pick({ id: true, name: true, photoUrl: true }),
  team: TeamRef.nullable(),
});
export type Leader = z.infer<typeof Leader>;

export const Leaders = z.object({
  goals: z.array(Leader),
  assists: z.array(Leader),
});
export type Leaders = z.infer<typeof Leaders>;
