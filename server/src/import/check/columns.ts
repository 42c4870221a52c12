import type { Cell } from "./cells/cell";
import { clock, day, moment, pastDay } from "./cells/dates";
import {
  eventType,
  matchday,
  minute,
  playerId,
  scoreline,
  seasonLabel,
  stage,
  status,
  tableZone,
  tieBreak,
} from "./cells/football";
import { duration, percentage, wholeNumber } from "./cells/numbers";
import {
  color,
  label,
  listOf,
  mediaAddress,
  name,
  prose,
  timeZone,
  yesOrNo,
} from "./cells/text";

export interface Column<Value = unknown> {
  cell: Cell<Value>;
  need: "required" | "optional" | "clearable";
}

// An empty cell or a missing column reads as undefined, and a cleared cell as null.
const required = <V>(cell: Cell<V>): Column<V> => ({ cell, need: "required" });
const optional = <V>(cell: Cell<V>): Column<V | undefined> => ({
  cell,
  need: "optional",
});
const clearable = <V>(cell: Cell<V>): Column<V | null | undefined> => ({
  cell,
  need: "clearable",
});

const aliases = clearable(listOf(name));
const media = clearable(mediaAddress);
const goals = wholeNumber(0, 199);
const count = clearable(wholeNumber(0, 999));

const everySheet = { remove: optional(yesOrNo) };
const inSeason = {
  league: required(name),
  league_country: optional(name),
  season: required(seasonLabel),
  ...everySheet,
};
const inMatch = {
  ...inSeason,
  stage: optional(stage),
  matchday: optional(matchday),
  home: required(name),
  away: required(name),
};

export const COLUMNS = {
  leagues: {
    league: required(name),
    country: required(name),
    time_zone: optional(timeZone),
    aliases,
    logo_url: media,
    tie_break: optional(tieBreak),
    credit: clearable(prose),
    ...everySheet,
  },
  seasons: {
    ...inSeason,
    start_date: clearable(day),
    end_date: clearable(day),
    current: clearable(yesOrNo),
    points_for_win: optional(wholeNumber(1, 10)),
    zones: clearable(listOf(tableZone)),
  },
  teams: {
    team: required(name),
    country: required(name),
    short_name: optional(name),
    aliases,
    crest_url: media,
    color: clearable(color),
    ...everySheet,
  },
  players: {
    player: required(name),
    player_id: optional(playerId),
    aliases,
    nationality: clearable(name),
    birth_date: clearable(pastDay),
    position: clearable(name),
    shirt: count,
    team: clearable(name),
    photo_url: media,
    ...everySheet,
  },
  matches: {
    ...inMatch,
    date: clearable(moment),
    time: clearable(clock),
    status: optional(status),
    home_score: optional(goals),
    away_score: optional(goals),
    ht_home: clearable(goals),
    ht_away: clearable(goals),
    note: clearable(prose),
    home_possession: clearable(percentage),
    away_possession: clearable(percentage),
    home_shots: count,
    away_shots: count,
    home_shots_on_target: count,
    away_shots_on_target: count,
    home_corners: count,
    away_corners: count,
    home_fouls: count,
    away_fouls: count,
  },
  events: {
    ...inMatch,
    minute: required(minute),
    type: required(eventType),
    team: required(name),
    player: required(name),
    player_id: clearable(playerId),
    related_player: optional(name),
    related_player_id: clearable(playerId),
  },
  lineups: {
    ...inMatch,
    team: required(name),
    player: required(name),
    player_id: clearable(playerId),
    starter: required(yesOrNo),
    shirt: count,
    position: clearable(name),
  },
  player_stats: {
    ...inSeason,
    player: required(name),
    player_id: optional(playerId),
    team: optional(name),
    appearances: count,
    goals: count,
    assists: count,
    minutes: clearable(wholeNumber(0, 20_000)),
    yellow: count,
    red: count,
  },
  adjustments: {
    ...inSeason,
    team: required(name),
    points: required(wholeNumber(-999, 999)),
    date: clearable(day),
    reason: clearable(prose),
  },
  highlights: {
    ...inMatch,
    league: optional(name),
    season: optional(seasonLabel),
    title: required(label),
    thumbnail_url: required(mediaAddress),
    video_url: required(mediaAddress),
    duration: required(duration),
    published_at: required(moment),
    score: clearable(scoreline),
  },
} satisfies Record<string, Record<string, Column>>;

export type SheetKind = keyof typeof COLUMNS;
export type ColumnName<Kind extends SheetKind> = keyof (typeof COLUMNS)[Kind];

export const SHEET_KINDS = Object.keys(COLUMNS) as SheetKind[];
