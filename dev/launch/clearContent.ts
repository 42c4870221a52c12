import type { Transaction } from "@centrespot/server/db/connection";
import * as competitions from "@centrespot/server/db/schema/competitions";
import * as derived from "@centrespot/server/db/schema/derived";
import * as forecast from "@centrespot/server/db/schema/forecast";
import * as highlights from "@centrespot/server/db/schema/highlights";
import * as matches from "@centrespot/server/db/schema/matches";
import * as players from "@centrespot/server/db/schema/players";
import * as search from "@centrespot/server/db/schema/search";
import * as teams from "@centrespot/server/db/schema/teams";
import { isTable, sql } from "drizzle-orm";

// Publications stay, so that the content version only ever rises.
const CONTENT_TABLES = [
  competitions,
  derived,
  forecast,
  highlights,
  matches,
  players,
  search,
  teams,
]
  .flatMap((schema) => Object.values<unknown>(schema))
  .filter(isTable);

/** Empties Centrespot's own tables, and no other in the database. */
export async function clearContent(tx: Transaction): Promise<void> {
  await tx.execute(sql`truncate ${sql.join(CONTENT_TABLES, sql`, `)}`);
}
