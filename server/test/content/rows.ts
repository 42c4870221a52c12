/** Stored rows with plain defaults. Each record's name is its id. */

export const league = (name, details = {}) => ({
  id: name,
  name,
  country: "England",
  timeZone: "Europe/London",
  aliases: [],
  tieBreak: "goal_difference",
  ...details,
});

/** "League 2025/26" is that season of the league called League. */
export function season(id, details = {}) {
  const [leagueId, label] = id.split(" ");
  return { id, leagueId, label, pointsForWin: 3, zones: [], ...details };
}

export const SEASON = "League 2025/26";

export const team = (name, details = {}) => ({
  id: name,
  name,
  shortName: name,
  country: "England",
  aliases: [],
  ...details,
});

export const player = (name, details = {}) => ({
  id: name,
  name,
  aliases: [],
  ...details,
});

/** "Alder 2-1 Birch" is a result and "Alder v Birch" a fixture, at 15:00 UTC on that day. */
export function match(line, date, details = {}) {
  const [homeTeamId, homeScore, awayScore, awayTeamId] =
    /^(\w+) (?:(\d+)-(\d+)|v) (\w+)$/.exec(line).slice(1);
  const kickoff = new Date(`${date}T15:00Z`);
  return {
    id: line,
    seasonId: SEASON,
    matchday: 1,
    homeTeamId,
    awayTeamId,
    homeScore,
    awayScore,
    status: homeScore ? "finished" : "scheduled",
    date,
    kickoff,
    sortAt: kickoff,
    awarded: false,
    ...details,
  };
}

export const figures = (playerId, teamId, details) => ({
  id: `${playerId} ${teamId} ${details.seasonId ?? SEASON}`,
  seasonId: SEASON,
  playerId,
  teamId,
  ...details,
});

export const highlight = (id, publishedAt, details = {}) => ({
  id,
  title: id,
  homeTeam: "Alder",
  awayTeam: "Birch",
  thumbnailUrl: "/media/thumbnail.jpg",
  videoUrl: "/media/clip.mp4",
  durationSec: 90,
  publishedAt: new Date(publishedAt),
  ...details,
});

/** A match's events or lineup entries, each given as `[playerId, teamId, details]`. */
export const entriesOf = (matchId, entries) =>
  entries.map(([playerId, teamId, details], ordinal) => ({
    matchId,
    ordinal,
    teamId,
    playerId,
    playerName: playerId,
    ...details,
  }));
