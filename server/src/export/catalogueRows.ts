import type {
  Adjustment,
  GivenStats,
  Highlight,
  League,
  Match,
  Player,
  Season,
  Team,
} from "../import/compare/drafts";
import type { References } from "./references";
import type { Cells } from "./sheetWriter";

export const yesOrNo = (value: boolean) => (value ? "yes" : "no");

export function leagueRow(league: League): Cells<"leagues"> {
  return {
    league: league.name,
    country: league.country,
    time_zone: league.timeZone,
    aliases: league.aliases.join("|"),
    logo_url: league.logoUrl,
    tie_break: league.tieBreak,
    credit: league.credit,
  };
}

export function seasonRow(season: Season, refer: References): Cells<"seasons"> {
  return {
    ...refer.season(season.id),
    start_date: season.startDate,
    end_date: season.endDate,
    current: season.current === null ? null : yesOrNo(season.current),
    points_for_win: season.pointsForWin,
    zones: season.zones
      .map(({ from, to, name }) => `${from}-${to} ${name}`)
      .join("|"),
  };
}

export function teamRow(team: Team): Cells<"teams"> {
  return {
    team: team.name,
    country: team.country,
    short_name: team.shortName,
    aliases: team.aliases.join("|"),
    crest_url: team.crestUrl,
    color: team.color,
  };
}

function playerCells({ id, editorId, name }: Player) {
  return { player: name, player_id: editorId ?? id };
}

export function playerRow(player: Player, refer: References): Cells<"players"> {
  return {
    ...playerCells(player),
    aliases: player.aliases.join("|"),
    nationality: player.nationality,
    birth_date: player.birthDate,
    position: player.position,
    shirt: player.shirt,
    team: refer.team(player.teamId),
    photo_url: player.photoUrl,
  };
}

export function playerStatsRow(
  stats: GivenStats,
  player: Player,
  refer: References,
): Cells<"player_stats"> {
  return {
    ...stats,
    ...refer.season(stats.seasonId),
    ...playerCells(player),
    team: refer.team(stats.teamId),
  };
}

export function adjustmentRow(
  adjustment: Adjustment,
  refer: References,
): Cells<"adjustments"> {
  const { seasonId, teamId, points, date, reason } = adjustment;
  return {
    ...refer.season(seasonId),
    team: refer.team(teamId),
    points,
    date,
    reason,
  };
}

export function highlightRow(
  highlight: Highlight,
  match: Match | null,
  refer: References,
): Cells<"highlights"> {
  return {
    ...(match && refer.match(match)),
    title: highlight.title,
    home: highlight.homeTeam,
    away: highlight.awayTeam,
    thumbnail_url: highlight.thumbnailUrl,
    video_url: highlight.videoUrl,
    duration: highlight.durationSec,
    published_at: highlight.publishedAt.toISOString(),
    score: highlight.scoreInferred ? null : highlight.score,
  };
}
