import { index, integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant, key } from "../columns";
import { matches } from "./matches";

export const highlights = pgTable(
  "highlights",
  {
    id: key().primaryKey(),
    matchId: key().references(() => matches.id, { onDelete: "set null" }),
    title: text().notNull(),
    homeTeam: text().notNull(),
    awayTeam: text().notNull(),
    score: text(),
    thumbnailUrl: text().notNull(),
    videoUrl: text().notNull(),
    durationSec: integer().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.publishedAt, table.id),
    index().on(table.matchId),
  ],
);
