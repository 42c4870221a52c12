import { StatKey } from "@centrespot/core/records/matchDetail";
import { inFirstHalf, scoreFrom } from "@centrespot/core/rules/timeline";
import type { Section } from "../seasons/fixtures";
import { isFinished, type Match } from "../seasons/playSeasons";
import { selectionsOf } from "../seasons/teamSheet";

const SIDES = ["home", "away"] as const;

export function matchColumns({ league, season, matchday, home, away }: Match) {
  return { league, season, matchday, home: home.name, away: away.name };
}

function reported(section: Section, { play, missing }: Match) {
  return missing.includes(section) ? null : play;
}

function statColumns(match: Match) {
  const play = reported("stats", match);
  return Object.fromEntries(
    StatKey.options.flatMap((key) =>
      SIDES.map((side) => [`${side}_${key}`, play?.[side].stats[key]] as const),
    ),
  );
}

export function matchRow(match: Match) {
  const { kickoff, play } = match;
  const halfTime = isFinished(match)
    ? scoreFrom(match.play.incidents.filter(inFirstHalf), match.home.name)
    : null;
  return {
    ...matchColumns(match),
    date: kickoff.toISODate(),
    time: match.timeConfirmed ? kickoff.toFormat("HH:mm") : null,
    status: match.status,
    home_score: play?.score.home,
    away_score: play?.score.away,
    ht_home: halfTime?.home,
    ht_away: halfTime?.away,
    note: match.note,
    ...statColumns(match),
  };
}

export function eventRows(match: Match) {
  const incidents = reported("timeline", match)?.incidents ?? [];
  return incidents
    .filter(({ type }) => type !== "sub" || reported("lineups", match))
    .map(({ minute, extra, type, teamId, player, related }) => ({
      minute: extra === null ? minute : `${minute}+${extra}`,
      type,
      team: teamId,
      player: player.name,
      related_player: related?.name,
      ...matchColumns(match),
    }));
}

export function lineupRows(match: Match) {
  const play = reported("lineups", match);
  if (!play) return [];
  return selectionsOf(play).map(({ teamId, player, starter }) => ({
    team: teamId,
    player: player.name,
    starter: starter ? "yes" : "no",
    shirt: player.shirt,
    position: player.position,
    ...matchColumns(match),
  }));
}
