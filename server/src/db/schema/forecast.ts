import type { ClubRating } from "@centrespot/core/forecast/clubRating";
import type { LeagueRating } from "@centrespot/core/forecast/leagueRating";
import { index, integer, json, jsonb, pgTable } from "drizzle-orm/pg-core";
import { key } from "../columns";
import { leagues } from "./competitions";
import { teams } from "./teams";

/** Seasons that are fitted together, because they share a league or a club. */
export const ratingPools = pgTable("rating_pools", {
  id: key().primaryKey(),
  // Not references: a removed season must still lead to the pool that it was in.
  seasonIds: jsonb().$type<string[]>().notNull(),
});

const poolKey = () =>
  key()
    .notNull()
    .references(() => ratingPools.id, { onDelete: "cascade" });

export const leagueRatings = pgTable(
  "league_ratings",
  {
    leagueId: key()
      .primaryKey()
      .references(() => leagues.id, { onDelete: "cascade" }),
    poolId: poolKey(),
    rating: json().$type<LeagueRating>().notNull(),
    // The record of the forecasts that would have been given in this league.
    matches: integer().notNull(),
    favouriteWon: integer().notNull(),
  },
  (table) => [index().on(table.poolId)],
);

export const clubRatings = pgTable(
  "club_ratings",
  {
    teamId: key()
      .primaryKey()
      .references(() => teams.id, { onDelete: "cascade" }),
    poolId: poolKey(),
    // The same for two clubs only when a chain of results connects them.
    groupId: key().notNull(),
    rating: json().$type<ClubRating>().notNull(),
  },
  (table) => [index().on(table.poolId)],
);
