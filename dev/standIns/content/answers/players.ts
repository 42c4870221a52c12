import type { Leader, Leaders } from "@centrespot/core/records/leaders";
import type { Player, PlayerDetail } from "@centrespot/core/records/player";
import { withGivenFigures } from "@centrespot/core/rules/givenFigures";
import { leadersBy } from "@centrespot/core/rules/leaders";
import type { Performance } from "@centrespot/core/rules/performance";
import { sortedBy } from "@centrespot/core/rules/collections";
import { seasonPerformances } from "@centrespot/core/rules/playerFigures";
import { hasResult } from "@centrespot/core/rules/result";
import { squadKey } from "@centrespot/core/rules/squadOrder";
import { givenFigures, players, seasonRef, seasons, teams } from "../fixtures";
import { byId } from "./lookUp";
import { matchDetail } from "./matches";
import { seasonMatches } from "./seasons";

function performancesIn(seasonId: string): Performance[] {
  const reports = seasonMatches(seasonId)
    .filter(hasResult)
    .map(({ id }) => matchDetail(id));
  return withGivenFigures(
    seasonPerformances(reports),
    givenFigures[seasonId] ?? [],
  );
}

export function squad(id: string): Player[] {
  const team = byId(teams, id);
  return sortedBy(
    players.filter(({ teamId }) => teamId === team.id),
    (player) => squadKey(player, player.name),
  );
}

export function playerDetail(id: string): PlayerDetail {
  const player = byId(players, id);
  const seasonStats = seasons.flatMap((season) =>
    performancesIn(season.id)
      .filter(({ playerId }) => playerId === id)
      .map(({ teamId, ...figures }) => ({
        ...figures,
        seasonId: season.id,
        season: seasonRef(season),
        team: teamId === null ? null : player.team,
      })),
  );
  return { ...player, seasonStats };
}

export function leaders(seasonId: string): Leaders {
  const listOf = (figure: keyof Leaders): Leader[] =>
    leadersBy(figure, performancesIn(seasonId)).map(
      ({ rank, total, playerId }) => {
        const { id, name, photoUrl, team } = byId(players, playerId);
        return { rank, total, player: { id, name, photoUrl }, team };
      },
    );
  return { goals: listOf("goals"), assists: listOf("assists") };
}
