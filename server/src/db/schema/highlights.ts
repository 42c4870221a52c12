import { boolean, index, integer, pgTable, text } from "drizzle-orm/pg-core";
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
    // No sheet gave the score, so it follows the match's.
    scoreInferred: boolean().notNull().default(false),
    thumbnailUrl: text().notNull(),
    videoUrl: text().notNull(),
    durationSec: integer().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.publishedAt, table.id),
    index().on(table.matchId),
    index().using("hash", table.videoUrl),
  ],
);
