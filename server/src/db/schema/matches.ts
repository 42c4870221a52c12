import type { MatchStatus } from "@centrespot/core/records/match";
import type { EventType, StatKey } from "@centrespot/core/records/matchDetail";
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";
import { instant, key } from "../columns";
import { seasons } from "./competitions";
import { players } from "./players";
import { teams } from "./teams";

export type StoredStats = Partial<
  Record<StatKey, { home: number; away: number }>
>;

const teamKey = () =>
  key()
    .notNull()
    .references(() => teams.id);
const playerKey = () =>
  key().references(() => players.id, { onDelete: "set null" });

export const matches = pgTable(
  "matches",
  {
    id: key().primaryKey(),
    seasonId: key()
      .notNull()
      .references(() => seasons.id, { onDelete: "cascade" }),
    // Null in the regular phase, whatever the sheet called it.
    stage: text(),
    matchday: smallint().notNull(),
    // No sheet gave the matchday, so it follows the order of play.
    matchdayInferred: boolean().notNull().default(false),
    homeTeamId: teamKey(),
    awayTeamId: teamKey(),
    date: date(),
    kickoff: instant(),
    // Its place in the order of play, which a match with no time or date has too.
    sortAt: instant().notNull(),
    status: text().$type<MatchStatus>().notNull(),
    homeScore: smallint(),
    awayScore: smallint(),
    htHome: smallint(),
    htAway: smallint(),
    awarded: boolean().notNull(),
    note: text(),
    stats: jsonb().$type<StoredStats>(),
  },
  (table) => [
    index().on(table.seasonId),
    index().on(table.homeTeamId, table.awayTeamId),
    index().on(table.homeTeamId, table.sortAt),
    index().on(table.awayTeamId, table.sortAt),
    index().on(table.status, table.sortAt),
  ],
);

const matchKey = () =>
  key()
    .notNull()
    .references(() => matches.id, { onDelete: "cascade" });

export const matchEvents = pgTable(
  "match_events",
  {
    matchId: matchKey(),
    ordinal: smallint().notNull(),
    minute: smallint().notNull(),
    extra: smallint(),
    type: text().$type<EventType>().notNull(),
    teamId: teamKey(),
    playerId: playerKey(),
    playerName: text().notNull(),
    relatedPlayerId: playerKey(),
    relatedPlayerName: text(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.ordinal] })],
);

export const lineupEntries = pgTable(
  "lineup_entries",
  {
    matchId: matchKey(),
    ordinal: smallint().notNull(),
    teamId: teamKey(),
    playerId: playerKey(),
    playerName: text().notNull(),
    shirt: smallint(),
    position: text(),
    starter: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.ordinal] })],
);
