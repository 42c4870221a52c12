import type { Content } from "@centrespot/server/content/content";
import { openContent } from "@centrespot/server/content/openContent";
import { insertRows, upsertRows } from "@centrespot/server/db/bulk";
import {
  openDatabase,
  type Database,
  type Transaction,
} from "@centrespot/server/db/connection";
import {
  adjustments,
  leagues,
  seasons,
} from "@centrespot/server/db/schema/competitions";
import { highlights } from "@centrespot/server/db/schema/highlights";
import {
  lineupEntries,
  matchEvents,
  matches,
} from "@centrespot/server/db/schema/matches";
import {
  givenPlayerStats,
  players,
} from "@centrespot/server/db/schema/players";
import { mergedTeams, teams } from "@centrespot/server/db/schema/teams";
import {
  refreshDerived,
  type Changes,
} from "@centrespot/server/derive/refreshDerived";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { createTestDatabase, type TestDatabase } from "../support/database";
import { checkedContent } from "./checkedContent";
import { league, SEASON, season, team } from "./rows";

const TABLES = {
  leagues,
  seasons,
  teams,
  mergedTeams,
  players,
  matches,
  matchEvents,
  lineupEntries,
  givenPlayerStats,
  adjustments,
  highlights,
};
type Rows = Partial<Record<keyof typeof TABLES, object[]>>;

// No answer may depend on the reader's zone or date style, or need to write.
const AWKWARD_SESSION =
  "-c TimeZone=Pacific/Kiritimati -c DateStyle=German -c default_transaction_read_only=on";

export const idsOf = (records = []) => records.map(({ id }) => id);

async function emptyAllTables(db: Database) {
  const { rows } = await db.execute(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const names = ["leagues", ...rows.map(({ tablename }) => tablename)];
  await db.execute(names.map((name) => `delete from ${name}`).join(";"));
}

/**
 * Starts each test at noon on 6 April 2026, with one season and the clubs
 * Alder, Birch, Cedar and Damson, which have no matches yet.
 */
export function useCatalogue() {
  let database: TestDatabase;
  let reader: Database;
  let now: Date;
  const content = {} as Content;

  const setClock = (instant: string) => {
    now = new Date(instant);
  };

  /** Writes as an import does: in one transaction, which ends by naming what changed. */
  const publish = (
    changed: Partial<Record<keyof Changes, string[]>>,
    write: (tx: Transaction) => Promise<unknown>,
  ) =>
    database.db.transaction(async (tx) => {
      await write(tx);
      await refreshDerived(tx, {
        leagueIds: new Set(changed.leagueIds),
        seasonIds: new Set(changed.seasonIds),
        teamIds: new Set(changed.teamIds),
        playerIds: new Set(changed.playerIds),
        highlightIds: new Set(changed.highlightIds),
      });
    });

  function store(rows: Rows) {
    const parents = Object.values(rows)
      .flat()
      .flatMap((row) => row.seasonId ?? []);
    const changed = {
      leagueIds: idsOf(rows.leagues),
      seasonIds: [...idsOf(rows.seasons), ...parents],
      teamIds: idsOf(rows.teams),
      playerIds: idsOf(rows.players),
      highlightIds: idsOf(rows.highlights),
    };
    return publish(changed, async (tx) => {
      for (const [name, table] of Object.entries(TABLES)) {
        const write = "id" in table ? upsertRows : insertRows;
        await write(tx, table, rows[name] ?? []);
      }
    });
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    reader = openDatabase(database.url, { options: AWKWARD_SESSION, max: 1 });
    Object.assign(content, checkedContent(openContent(reader, () => now)));
  });

  beforeEach(async () => {
    setClock("2026-04-06T12:00Z");
    await emptyAllTables(database.db);
    await store({
      leagues: [league("League")],
      seasons: [season(SEASON)],
      teams: ["Alder", "Birch", "Cedar", "Damson"].map((name) => team(name)),
    });
  });

  afterAll(async () => {
    await reader.$client.end();
    await database.drop();
  });

  return { content, store, publish, setClock };
}
