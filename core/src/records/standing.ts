import { z } from "zod";
import { Figures, Form } from "./figures";
import { TeamRef } from "./team";

export const TableView = z
  .enum(["all", "home", "away", "form"])
  .describe("Which matches count; `form` takes each team's last five");
export type TableView = z.infer<typeof TableView>;

export const StandingRow = z.object({
  seasonId: z.string(),
  teamId: z.string(),
  position: z.int(),
  ...Figures.shape,
  adjustment: z.int().describe("Points added or deducted, included in points"),
  form: Form,
  team: TeamRef,
});
export type StandingRow = z.infer<typeof StandingRow>;
