/**
 * What each import works out so that no request has to. All of it follows from
 * the other tables. It has no foreign keys: it must never block a delete, and
 * the rows that a removed record leaves tell the refresh whom that affects.
 */
import type { Highlight } from "@centrespot/core/records/highlight";
import type { Leaders } from "@centrespot/core/records/leaders";
import type {
  League,
  SeasonDetail,
  SeasonRef,
} from "@centrespot/core/records/league";
import type { Player, PlayerFigures } from "@centrespot/core/records/player";
import type { StandingRow, TableView } from "@centrespot/core/records/standing";
import type { Team, TeamRef } from "@centrespot/core/records/team";
import type { TeamStats } from "@centrespot/core/records/teamStats";
import type { RegularPhase } from "@centrespot/core/rules/regularPhase";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
} from "drizzle-orm/pg-core";
import { instant, key } from "../columns";

/** json, not jsonb: it is only ever sent on, and json is stored as that text. */
const jsonColumn = <Value>() => json().$type<Value>().notNull();

export const seasonSummaries = pgTable(
  "season_summaries",
  {
    seasonId: key().primaryKey(),
    leagueId: key().notNull(),
    label: key().notNull(),
    closingYear: integer().notNull(),
    startDate: date(),
    endDate: date(),
    // 1 for its league's latest season, 2 for the one before, and so on.
    recency: integer(),
    // The editor's word, or false with nothing left to play. Null leaves it to the clock.
    current: boolean(),
    endsAt: instant(),
    ref: jsonColumn<SeasonRef>(),
    detail: jsonColumn<Omit<SeasonDetail, "isCurrent">>(),
  },
  (table) => [index().on(table.leagueId)],
);

export const regularPhases = pgTable("regular_phases", {
  seasonId: key().primaryKey(),
  phase: jsonColumn<RegularPhase>(),
});

export const seasonTables = pgTable(
  "season_tables",
  {
    seasonId: key().notNull(),
    view: key().$type<TableView>().notNull(),
    standings: jsonColumn<StandingRow[]>(),
  },
  (table) => [primaryKey({ columns: [table.seasonId, table.view] })],
);

export const seasonLeaders = pgTable(
  "season_leaders",
  {
    seasonId: key().notNull(),
    figure: key().$type<keyof Leaders>().notNull(),
    ordinal: integer().notNull(),
    rank: integer().notNull(),
    total: integer().notNull(),
    playerId: key().notNull(),
    teamId: key(),
  },
  (table) => [
    primaryKey({ columns: [table.seasonId, table.figure, table.ordinal] }),
  ],
);

export type SeasonStats = Omit<TeamStats, "teamId" | "team" | "seasons">;

export const teamSeasons = pgTable(
  "team_seasons",
  {
    teamId: key().notNull(),
    seasonId: key().notNull(),
    played: integer().notNull(),
    // Fixtures included.
    matchCount: integer().notNull(),
    prominence: doublePrecision().notNull(),
    stats: jsonColumn<SeasonStats>(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.seasonId] }),
    index().on(table.seasonId),
  ],
);

/** The parts of a team's agenda, in the order in which they are listed. */
export const AGENDA_PART = { played: 0, dated: 1, undated: 2, postponed: 3 };

/** For each team and season: its last five results, and all that it has left to play. */
export const teamAgenda = pgTable(
  "team_agenda",
  {
    teamId: key().notNull(),
    seasonId: key().notNull(),
    matchId: key().notNull(),
    part: integer().notNull(),
    sortAt: instant().notNull(),
    // When a fixture that never got a result stops being listed.
    lapsesAt: instant(),
  },
  (table) => [
    primaryKey({
      columns: [table.teamId, table.part, table.sortAt, table.matchId],
    }),
    index().on(table.seasonId),
  ],
);

export const playerSeasons = pgTable(
  "player_seasons",
  {
    seasonId: key().notNull(),
    // A player's latest club in the season has his lowest.
    ordinal: integer().notNull(),
    playerId: key().notNull(),
    teamId: key(),
    prominence: doublePrecision().notNull(),
    figures: jsonColumn<PlayerFigures>(),
  },
  (table) => [
    primaryKey({ columns: [table.seasonId, table.ordinal] }),
    index().on(table.playerId),
  ],
);

export const teamCards = pgTable(
  "team_cards",
  {
    id: key().primaryKey(),
    prominence: doublePrecision().notNull(),
    ref: jsonColumn<TeamRef>(),
    record: jsonColumn<Team>(),
    seasons: jsonColumn<SeasonRef[]>(),
  },
  (table) => [index().on(table.prominence, table.id)],
);

export const playerCards = pgTable(
  "player_cards",
  {
    id: key().primaryKey(),
    teamId: key(),
    squadKey: key().notNull(),
    record: jsonColumn<Player>(),
  },
  (table) => [index().on(table.teamId)],
);

/** The clock changes a league's record only when its latest season ends, so both versions are stored. */
export const leagueCards = pgTable("league_cards", {
  id: key().primaryKey(),
  foldedName: key().notNull(),
  country: key().notNull(),
  latestSeasonEndsAt: instant(),
  inSeasonRecord: jsonColumn<League>(),
  offSeasonRecord: jsonColumn<League>(),
});

export const highlightCards = pgTable(
  "highlight_cards",
  {
    id: key().primaryKey(),
    publishedAt: instant().notNull(),
    record: jsonColumn<Highlight>(),
  },
  (table) => [index().on(table.publishedAt, table.id)],
);
