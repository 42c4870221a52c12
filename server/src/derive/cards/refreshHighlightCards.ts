import { eq } from "drizzle-orm";
import { isAnyOf } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import { leagues, seasons } from "../../db/schema/competitions";
import { highlightCards } from "../../db/schema/derived";
import { highlights } from "../../db/schema/highlights";
import { matches } from "../../db/schema/matches";
import { replaceRows } from "../replaceRows";

export async function refreshHighlightCards(
  tx: Transaction,
  ids: readonly string[],
): Promise<void> {
  const storedHighlights = await tx
    .select({
      id: highlights.id,
      matchId: highlights.matchId,
      title: highlights.title,
      homeTeam: highlights.homeTeam,
      awayTeam: highlights.awayTeam,
      score: highlights.score,
      thumbnailUrl: highlights.thumbnailUrl,
      videoUrl: highlights.videoUrl,
      durationSec: highlights.durationSec,
      publishedAt: highlights.publishedAt,
      credit: leagues.credit,
    })
    .from(highlights)
    .leftJoin(matches, eq(matches.id, highlights.matchId))
    .leftJoin(seasons, eq(seasons.id, matches.seasonId))
    .leftJoin(leagues, eq(leagues.id, seasons.leagueId))
    .where(isAnyOf(highlights.id, ids));

  const cards = storedHighlights.map((highlight) => ({
    id: highlight.id,
    publishedAt: highlight.publishedAt,
    record: { ...highlight, publishedAt: highlight.publishedAt.toISOString() },
  }));
  await replaceRows(
    tx,
    highlightCards,
    { column: highlightCards.id, ids },
    cards,
  );
}
