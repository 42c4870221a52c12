import type { PlayerFigures } from "../../src/records/player";
import { eachFigure } from "../../src/rules/playerFigures";

/** Figures that are not named are unknown. */
export function performanceOf(
  playerId: string,
  teamId: string | null,
  figures: Partial<PlayerFigures>,
) {
  return { playerId, teamId, ...eachFigure((name) => figures[name] ?? null) };
}
