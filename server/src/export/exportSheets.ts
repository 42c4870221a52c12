import { eq, gt } from "drizzle-orm";
import type { Database, Transaction } from "../db/connection";
import { adjustments, leagues, seasons } from "../db/schema/competitions";
import { highlights } from "../db/schema/highlights";
import { matches } from "../db/schema/matches";
import { players } from "../db/schema/players";
import { teams } from "../db/schema/teams";
import {
  adjustmentRow,
  highlightRow,
  leagueRow,
  playerRow,
  seasonRow,
  teamRow,
} from "./catalogueRows";
import { exportSeason, type Export } from "./exportSeason";
import type { EditorIds } from "./matchRows";
import { referencesTo } from "./references";
import { SheetWriter } from "./sheetWriter";

const PAGE_SIZE = 20_000;

async function* inPages<Item extends { id: string }>(
  pageAfter: (id: string) => Promise<Item[]>,
) {
  let page = await pageAfter("");
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    page = await pageAfter(last.id);
  }
}

async function exportPlayers({
  tx,
  sheets,
  refer,
}: Export): Promise<EditorIds> {
  const editorIds = new Map<string, string>();
  const pages = inPages((after) =>
    tx
      .select()
      .from(players)
      .where(gt(players.id, after))
      .orderBy(players.id)
      .limit(PAGE_SIZE),
  );
  for await (const page of pages) {
    await sheets.write(
      "players",
      page.map((player) => playerRow(player, refer)),
    );
    for (const { id, editorId } of page)
      if (editorId) editorIds.set(id, editorId);
  }
  return editorIds;
}

async function exportHighlights({ tx, sheets, refer }: Export): Promise<void> {
  const pages = inPages((after) =>
    tx
      .select({ id: highlights.id, highlight: highlights, match: matches })
      .from(highlights)
      .leftJoin(matches, eq(matches.id, highlights.matchId))
      .where(gt(highlights.id, after))
      .orderBy(highlights.id)
      .limit(PAGE_SIZE),
  );
  for await (const page of pages) {
    await sheets.write(
      "highlights",
      page.map(({ highlight, match }) => highlightRow(highlight, match, refer)),
    );
  }
}

async function exportAll(tx: Transaction, sheets: SheetWriter): Promise<void> {
  const allLeagues = await tx
    .select()
    .from(leagues)
    .orderBy(leagues.country, leagues.name);
  const allSeasons = await tx
    .select()
    .from(seasons)
    .orderBy(seasons.leagueId, seasons.label);
  const allTeams = await tx
    .select()
    .from(teams)
    .orderBy(teams.country, teams.name);
  const allAdjustments = await tx
    .select()
    .from(adjustments)
    .orderBy(adjustments.seasonId, adjustments.date, adjustments.id);
  const refer = referencesTo(allLeagues, allSeasons, allTeams);

  await sheets.write("leagues", allLeagues.map(leagueRow));
  await sheets.write(
    "seasons",
    allSeasons.map((season) => seasonRow(season, refer)),
  );
  await sheets.write("teams", allTeams.map(teamRow));
  await sheets.write(
    "adjustments",
    allAdjustments.map((each) => adjustmentRow(each, refer)),
  );
  const editorIds = await exportPlayers({ tx, sheets, refer });
  for (const { id } of allSeasons)
    await exportSeason({ tx, sheets, refer }, id, editorIds);
  await exportHighlights({ tx, sheets, refer });
}

/** Writes all content into an empty folder, as it stands at one moment. Returns the number of rows of each kind. */
export async function exportSheets(db: Database, folder: string) {
  const sheets = new SheetWriter(folder);
  await db.transaction((tx) => exportAll(tx, sheets), {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });
  return sheets.rowCounts;
}
