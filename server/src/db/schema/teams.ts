import { pgTable, text } from "drizzle-orm/pg-core";
import { key, names } from "../columns";

export const teams = pgTable("teams", {
  id: key().primaryKey(),
  name: text().notNull(),
  country: text().notNull(),
  shortName: text().notNull(),
  aliases: names(),
  crestUrl: text(),
  color: text(),
});

/** Phones keep team ids, so the id of a club merged into another keeps answering. */
export const mergedTeams = pgTable("merged_teams", {
  formerId: key().primaryKey(),
  teamId: key()
    .notNull()
    .references(() => teams.id, { onDelete: "cascade" }),
});
