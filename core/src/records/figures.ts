import { z } from "zod";

export const Outcome = z.enum(["W", "D", "L"]);
export type Outcome = z.infer<typeof Outcome>;

export const Form = z
  .array(Outcome)
  .describe("The last five results, newest last");

export const Figures = z.object({
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  points: z.int(),
});
export type Figures = z.infer<typeof Figures>;
