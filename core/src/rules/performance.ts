import type { Match } from "../records/match";
import type { LineupEntry, MatchEvent } from "../records/matchDetail";
import type { PlayerFigures } from "../records/player";
import { groupBy } from "./collections";
import { isRegular } from "./regularPhase";
import { byMatchTime, type TimedEvent } from "./timeline";

export type PlayerEvent = TimedEvent &
  Pick<MatchEvent, "playerId" | "relatedPlayerId">;
export type Selection = Pick<LineupEntry, "teamId" | "playerId" | "starter">;

export interface MatchReport extends Pick<Match, "stage"> {
  lineups: readonly Selection[];
  events: readonly PlayerEvent[];
}

/** A player's figures for one club. */
export interface Performance extends PlayerFigures {
  playerId: string;
  teamId: string | null;
}

interface Involvement {
  started: boolean;
  /** His goals, his cards and his coming on. */
  own: readonly PlayerEvent[];
  /** His assists and his going off. */
  related: readonly PlayerEvent[];
}

const NORMAL_TIME = 90;
const EXTRA_TIME = 120;

const isScored = ({ type }: PlayerEvent) =>
  type === "goal" || type === "penalty";
const isSub = ({ type }: PlayerEvent) => type === "sub";
const isYellow = ({ type }: PlayerEvent) => type === "yellow";
export const isCard = (event: PlayerEvent) =>
  isYellow(event) || event.type === "red";
export const isAssisted = (event: PlayerEvent) =>
  isScored(event) && event.relatedPlayerId !== null;

// A league match has no extra time: its "93" is added time.
function lengthOf(match: MatchReport): number {
  const ranOver = match.events.some(({ minute }) => minute > NORMAL_TIME);
  return ranOver && !isRegular(match) ? EXTRA_TIME : NORMAL_TIME;
}

function dismissalOf({ own }: Involvement): PlayerEvent | undefined {
  const secondYellow = own.filter(isYellow)[1];
  return own.find((event) => event.type === "red" || event === secondYellow);
}

function timeOnPitch(player: Involvement, matchLength: number) {
  const from = player.started ? 0 : player.own.find(isSub)?.minute;
  if (from === undefined) {
    // A card can be shown on the bench. Any other event means that his coming on is missing.
    return [...player.own, ...player.related].every(isCard)
      ? { appearances: 0, minutes: 0 }
      : { appearances: 1, minutes: null };
  }
  const until = Math.min(
    matchLength,
    player.related.find(isSub)?.minute ?? matchLength,
    dismissalOf(player)?.minute ?? matchLength,
  );
  return { appearances: 1, minutes: Math.max(1, until - from) };
}

function deedsOf(player: Involvement) {
  return {
    goals: player.own.filter(isScored).length,
    assists: player.related.filter(isScored).length,
    yellow: player.own.filter(isYellow).length,
    red: dismissalOf(player) ? 1 : 0,
  };
}

const UNKNOWN_TIME = { appearances: null, minutes: null };
const UNKNOWN_DEEDS = { goals: null, assists: null, yellow: null, red: null };

function teamByPlayer({ events, lineups }: MatchReport): Map<string, string> {
  const teams = new Map<string, string>();
  const note = (playerId: string | null, teamId: string) => {
    if (playerId !== null) teams.set(playerId, teamId);
  };
  for (const event of events) {
    note(event.playerId, event.teamId);
    if (isScored(event) || isSub(event))
      note(event.relatedPlayerId, event.teamId);
  }
  for (const { playerId, teamId } of lineups) note(playerId, teamId);
  return teams;
}

/** What each player did in one match. His time needs his side's lineup, and the rest needs events. */
export function performancesIn(match: MatchReport): Performance[] {
  const events = [...match.events].sort(byMatchTime);
  const own = groupBy(events, (event) => event.playerId);
  const related = groupBy(events, (event) => event.relatedPlayerId);
  const starters = match.lineups.filter((entry) => entry.starter);
  const starterIds = new Set(starters.map((entry) => entry.playerId));
  const sidesWithLineup = new Set(match.lineups.map((entry) => entry.teamId));
  const length = lengthOf(match);

  return [...teamByPlayer(match)].map(([playerId, teamId]) => {
    const player = {
      started: starterIds.has(playerId),
      own: own.get(playerId) ?? [],
      related: related.get(playerId) ?? [],
    };
    const { appearances, minutes } = sidesWithLineup.has(teamId)
      ? timeOnPitch(player, length)
      : UNKNOWN_TIME;
    const { goals, assists, yellow, red } =
      events.length > 0 ? deedsOf(player) : UNKNOWN_DEEDS;
    return {
      playerId,
      teamId,
      appearances,
      minutes,
      goals,
      assists,
      yellow,
      red,
    };
  });
}
