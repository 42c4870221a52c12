import type { TieBreak, Zone } from "@centrespot/core/records/league";
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
} from "drizzle-orm/pg-core";
import { key, names } from "../columns";
import { teams } from "./teams";

export const leagues = pgTable("leagues", {
  id: key().primaryKey(),
  name: text().notNull(),
  country: text().notNull(),
  timeZone: text(),
  aliases: names(),
  logoUrl: text(),
  tieBreak: text().$type<TieBreak>().notNull(),
  credit: text(),
});

export const seasons = pgTable(
  "seasons",
  {
    id: key().primaryKey(),
    leagueId: key()
      .notNull()
      .references(() => leagues.id, { onDelete: "cascade" }),
    label: text().notNull(),
    // These three are null unless an editor set them; then they follow from the matches.
    startDate: date(),
    endDate: date(),
    current: boolean(),
    pointsForWin: smallint().notNull(),
    zones: jsonb().$type<Zone[]>().notNull(),
  },
  (table) => [unique().on(table.leagueId, table.label)],
);

export const adjustments = pgTable(
  "adjustments",
  {
    id: key().primaryKey(),
    seasonId: key()
      .notNull()
      .references(() => seasons.id, { onDelete: "cascade" }),
    teamId: key()
      .notNull()
      .references(() => teams.id),
    points: smallint().notNull(),
    date: date(),
    reason: text(),
  },
  (table) => [index().on(table.seasonId)],
);
