import type { EventType, StatKey } from "@centrespot/core/records/matchDetail";
import {
  scoreFrom,
  type MatchTime,
  type Score,
  type Side,
} from "@centrespot/core/rules/timeline";
import type { Random } from "../random";
import type { Player, Team } from "../world/squads";
import type { Pairing } from "./roundRobin";
import { pickTeam, type TeamSheet } from "./teamSheet";

export interface Incident extends MatchTime {
  type: EventType;
  /** The sample knows a club by its name. */
  teamId: string;
  player: Player;
  related?: Player;
}

interface Showing extends TeamSheet {
  stats: Record<StatKey, number>;
}

export interface Play extends Record<Side, Showing> {
  incidents: Incident[];
  score: Score;
}

interface SideInPlay extends Showing {
  /** How much stronger it is than its opponent, in points of strength. */
  edge: number;
  onPitch: Player[];
  onBench: Player[];
  booked: Set<Player>;
}

type Action = Omit<Incident, keyof MatchTime>;

const FULL_TIME = 90;
const HOME_ADVANTAGE = 5;
const MOST_CHANGES = 4;
const FIRST_CHANGE_MINUTE = 56;

// For one side in one minute of an even match.
const RATES = { shot: 0.122, corner: 0.05, foul: 0.12, change: 0.11 };
const SHARES = {
  shotsOnTarget: 0.36,
  onTargetScored: 0.31,
  ownGoals: 0.03,
  penalties: 0.08,
  goalsAssisted: 0.75,
  foulsBooked: 0.16,
  foulsSentOff: 0.005,
};
const SCORING = { Goalkeeper: 0, Defender: 1, Midfielder: 3, Forward: 8 };
const ASSISTING = { Goalkeeper: 0, Defender: 2, Midfielder: 6, Forward: 4 };
const FOULING = { Goalkeeper: 0, Defender: 3, Midfielder: 3, Forward: 1 };

const without = (players: Player[], player: Player) =>
  players.filter((other) => other !== player);

function takeThePitch(team: Team, edge: number, random: Random): SideInPlay {
  const sheet = pickTeam(team, random);
  return {
    stats: {
      possession: 0,
      shots: 0,
      shots_on_target: 0,
      corners: 0,
      fouls: 0,
    },
    edge,
    onPitch: sheet.starters,
    onBench: sheet.substitutes,
    booked: new Set(),
    ...sheet,
  };
}

function goal(side: SideInPlay, opponent: SideInPlay, random: Random): Action {
  if (random.chance(SHARES.ownGoals)) {
    const player = random.pick(opponent.onPitch, (p) => FOULING[p.position]);
    return { type: "own_goal", teamId: opponent.team.name, player };
  }
  const teamId = side.team.name;
  const player = random.pick(
    side.onPitch,
    ({ position, talent }) => SCORING[position] * talent ** 2,
  );
  if (random.chance(SHARES.penalties))
    return { type: "penalty", teamId, player };
  if (!random.chance(SHARES.goalsAssisted))
    return { type: "goal", teamId, player };
  const related = random.pick(
    without(side.onPitch, player),
    ({ position, talent }) => ASSISTING[position] * talent,
  );
  return { type: "goal", teamId, player, related };
}

function attack(
  side: SideInPlay,
  opponent: SideInPlay,
  random: Random,
): Action | null {
  const extraPlayers = side.onPitch.length - opponent.onPitch.length;
  const pressure = Math.exp(side.edge / 44 + extraPlayers / 4);
  if (random.chance(RATES.corner * pressure)) side.stats.corners++;
  if (!random.chance(RATES.shot * pressure)) return null;
  side.stats.shots++;
  if (!random.chance(SHARES.shotsOnTarget)) return null;
  side.stats.shots_on_target++;
  if (!random.chance(SHARES.onTargetScored)) return null;
  return goal(side, opponent, random);
}

function tackle(side: SideInPlay, random: Random): Action | null {
  if (!random.chance(RATES.foul)) return null;
  side.stats.fouls++;
  const teamId = side.team.name;
  const player = random.pick(side.onPitch, (p) => FOULING[p.position]);
  if (random.chance(SHARES.foulsSentOff)) {
    side.onPitch = without(side.onPitch, player);
    return { type: "red", teamId, player };
  }
  if (side.booked.has(player) || !random.chance(SHARES.foulsBooked))
    return null;
  side.booked.add(player);
  return { type: "yellow", teamId, player };
}

function change(
  side: SideInPlay,
  minute: number,
  random: Random,
): Action | null {
  const mayChange =
    minute >= FIRST_CHANGE_MINUTE &&
    minute < FULL_TIME &&
    side.substitutes.length - side.onBench.length < MOST_CHANGES;
  if (!mayChange || !random.chance(RATES.change)) return null;
  const player = random.pick(side.onBench, (p) => ASSISTING[p.position]);
  const tiring = side.onPitch.filter(
    (p) => p.position === player.position && side.starters.includes(p),
  );
  if (tiring.length === 0) return null;
  const related = random.pick(tiring, ({ talent }) => 1 / talent ** 2);
  side.onBench = without(side.onBench, player);
  side.onPitch = [...without(side.onPitch, related), player];
  return { type: "sub", teamId: side.team.name, player, related };
}

function* clock(lastMinute: number, random: Random): Generator<MatchTime> {
  for (let minute = 1; minute <= lastMinute; minute++) {
    yield { minute, extra: null };
    const added = minute % 45 === 0 ? random.integer(1, minute / 15) : 0;
    for (let extra = 1; extra <= added; extra++) yield { minute, extra };
  }
}

/** Plays minute by minute, so the timeline, lineups and statistics all agree. */
export function playMatch(
  teams: Pairing<Team>,
  lastMinute: number,
  random: Random,
): Play {
  const edge = teams.home.strength + HOME_ADVANTAGE - teams.away.strength;
  const home = takeThePitch(teams.home, edge, random);
  const away = takeThePitch(teams.away, -edge, random);
  home.stats.possession = 50 + Math.round(edge / 2) + random.integer(-7, 7);
  away.stats.possession = 100 - home.stats.possession;

  const turn = (side: SideInPlay, opponent: SideInPlay, minute: number) =>
    attack(side, opponent, random) ??
    tackle(side, random) ??
    change(side, minute, random);

  const incidents: Incident[] = [];
  for (const { minute, extra } of clock(lastMinute, random)) {
    const action = turn(home, away, minute) ?? turn(away, home, minute);
    if (action) incidents.push({ minute, extra, ...action });
  }
  return {
    home,
    away,
    incidents,
    score: scoreFrom(incidents, teams.home.name),
  };
}
