import {
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";
import { key, names } from "../columns";
import { seasons } from "./competitions";
import { teams } from "./teams";

export const players = pgTable(
  "players",
  {
    id: key().primaryKey(),
    // The sheets' player_id, which tells namesakes apart.
    editorId: key().unique(),
    name: text().notNull(),
    aliases: names(),
    nationality: text(),
    birthDate: date(),
    position: text(),
    shirt: smallint(),
    teamId: key().references(() => teams.id, { onDelete: "set null" }),
    photoUrl: text(),
  },
  (table) => [index().on(table.teamId)],
);

/** Every name that a player has had, folded, so that an import loads only the players it names. */
export const playerNames = pgTable(
  "player_names",
  {
    name: key().notNull(),
    playerId: key()
      .notNull()
      .references(() => players.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.name, table.playerId] })],
);

export const playerFigureColumns = () => ({
  appearances: smallint(),
  goals: smallint(),
  assists: smallint(),
  minutes: smallint(),
  yellow: smallint(),
  red: smallint(),
});

/** Figures that an editor gave. Each one that is not null replaces the derived one. */
export const givenPlayerStats = pgTable(
  "given_player_stats",
  {
    id: key().primaryKey(),
    seasonId: key()
      .notNull()
      .references(() => seasons.id, { onDelete: "cascade" }),
    playerId: key()
      .notNull()
      .references(() => players.id, { onDelete: "cascade" }),
    teamId: key().references(() => teams.id),
    ...playerFigureColumns(),
  },
  (table) => [index().on(table.seasonId)],
);
