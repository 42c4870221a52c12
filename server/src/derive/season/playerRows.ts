import { Leaders } from "@centrespot/core/records/leaders";
import { leadersBy } from "@centrespot/core/rules/leaders";
import type { playerSeasons, seasonLeaders } from "../../db/schema/derived";
import { playerProminence } from "../prominence";
import type { SeasonWithPlayers } from "./loadPerformances";

export function playerSeasonRows(
  season: SeasonWithPlayers,
): (typeof playerSeasons.$inferSelect)[] {
  return season.performances.map(
    ({ playerId, teamId, ...figures }, ordinal) => ({
      seasonId: season.id,
      ordinal,
      playerId,
      teamId,
      prominence: playerProminence(figures, season.closingYear),
      figures,
    }),
  );
}

export function leaderRows(
  season: SeasonWithPlayers,
): (typeof seasonLeaders.$inferSelect)[] {
  return Leaders.keyof().options.flatMap((figure) =>
    leadersBy(figure, season.performances).map((leader, ordinal) => ({
      seasonId: season.id,
      figure,
      ordinal,
      ...leader,
    })),
  );
}
