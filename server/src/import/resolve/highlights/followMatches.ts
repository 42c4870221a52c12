import { hasResult } from "@centrespot/core/rules/result";
import { isAnyOf } from "../../../db/bulk";
import { highlights } from "../../../db/schema/highlights";
import { matches } from "../../../db/schema/matches";
import { idsOf } from "../../compare/draft";
import type { Drafts } from "../../compare/drafts";

/** Keeps each highlight's link, and a score that no sheet gave, in step with its match. */
export async function followMatches(drafts: Drafts): Promise<void> {
  const { changed, removed } = drafts.matches.compare();
  await drafts.highlights.load(
    isAnyOf(highlights.matchId, idsOf([...changed, ...removed])),
  );
  const loaded = drafts.highlights.all();
  await drafts.matches.load(
    isAnyOf(
      matches.id,
      loaded.flatMap(({ matchId }) => matchId ?? []),
    ),
  );

  for (const { id, matchId, score, scoreInferred } of loaded) {
    const match = matchId === null ? undefined : drafts.matches.find(matchId);
    const result =
      match && hasResult(match)
        ? `${match.homeScore}-${match.awayScore}`
        : null;
    drafts.highlights.revise(id, {
      matchId: match?.id ?? null,
      score: scoreInferred ? result : score,
    });
  }
}
