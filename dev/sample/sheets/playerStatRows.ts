import type { MatchReport } from "@centrespot/core/rules/performance";
import { seasonPerformances } from "@centrespot/core/rules/playerFigures";
import type { Play } from "../seasons/playMatch";
import { isFinished, type Season } from "../seasons/playSeasons";
import { selectionsOf } from "../seasons/teamSheet";
import { seasonColumns } from "./competitionRows";

function fullReport(play: Play): MatchReport {
  return {
    stage: null,
    lineups: selectionsOf(play).map(({ teamId, player, starter }) => ({
      teamId,
      playerId: player.name,
      starter,
    })),
    events: play.incidents.map((incident) => ({
      playerId: incident.player.name,
      relatedPlayerId: incident.related?.name ?? null,
      ...incident,
    })),
  };
}

/** The sheets leave some lineups out, so the import could not work these out. */
export function playerStatRows(season: Season) {
  const reports = season.matches
    .filter(isFinished)
    .map(({ play }) => fullReport(play));
  return seasonPerformances(reports).map(
    ({ playerId, teamId, ...figures }) => ({
      ...seasonColumns(season),
      player: playerId,
      team: teamId,
      ...figures,
    }),
  );
}
