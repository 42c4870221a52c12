import type { Sample } from "../simulate";
import { LEAGUES } from "../world/leagues";
import { adjustmentRows, leagueRow, seasonRow } from "./competitionRows";
import { Gallery } from "./gallery";
import { highlightRows } from "./highlightRows";
import { eventRows, lineupRows, matchRow } from "./matchRows";
import { playerStatRows } from "./playerStatRows";
import { playerRows, teamRow } from "./teamRows";

/** The sample as an editor would hand it in: rows by kind of sheet, and pictures. */
export function buildSheets(sample: Sample) {
  const gallery = new Gallery();
  const matches = sample.seasons.flatMap((season) => season.matches);
  const sheets = {
    leagues: LEAGUES.map((league) => leagueRow(league, gallery)),
    seasons: sample.seasons.map(seasonRow),
    teams: sample.teams.map((team) => teamRow(team, gallery)),
    players: playerRows(sample, gallery),
    matches: matches.map(matchRow),
    events: matches.flatMap(eventRows),
    lineups: matches.flatMap(lineupRows),
    player_stats: sample.seasons.flatMap(playerStatRows),
    adjustments: adjustmentRows(sample),
    highlights: highlightRows(sample, gallery),
  };
  return { sheets, pictures: gallery.pictures };
}
