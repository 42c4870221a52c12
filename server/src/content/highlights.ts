import type { Highlight } from "@centrespot/core/records/highlight";
import { sql } from "drizzle-orm";
import type { Database } from "../db/connection";
import { seasonSummaries } from "../db/schema/derived";
import { highlights } from "../db/schema/highlights";
import { matches } from "../db/schema/matches";
import type { HighlightPage } from "./content";
import { isoInstant, jsonArray, jsonObject } from "./sql/json";
import { prepare, prepareList, unseenByPlanner } from "./sql/prepare";

const { id, publishedAt } = highlights;

const highlight = jsonObject<Highlight>({
  id,
  matchId: highlights.matchId,
  title: highlights.title,
  homeTeam: highlights.homeTeam,
  awayTeam: highlights.awayTeam,
  score: highlights.score,
  thumbnailUrl: highlights.thumbnailUrl,
  videoUrl: highlights.videoUrl,
  durationSec: highlights.durationSec,
  publishedAt: isoInstant(publishedAt),
  credit: sql`(
    select ${seasonSummaries.ref} -> 'credit'
    from ${matches} join ${seasonSummaries} on ${seasonSummaries.seasonId} = ${matches.seasonId}
    where ${matches.id} = ${highlights.matchId}
  )`,
});

export const readHighlight = prepare<{ id: string; now: Date }, Highlight>(
  "highlight",
  (param) => sql`
    select ${highlight}
    from ${highlights}
    where ${id} = ${param("id")} and ${publishedAt} <= ${param("now")}`,
);

type PageQuestion = {
  afterTime: string;
  afterId: string;
  skip: number;
  take: number;
  now: Date;
};

// The page is cut before it is turned into JSON, so that skipped rows cost little.
const selectPage = prepareList<PageQuestion, Highlight>("highlights", (param) =>
  jsonArray(
    highlight,
    sql`from (
      select * from ${highlights}
      where ${publishedAt} <= least(${param("now")}::timestamptz, ${param("afterTime")})
        and (${publishedAt} < ${param("afterTime")} or ${id} < ${param("afterId")})
      order by ${publishedAt} desc, ${id} desc
      offset ${unseenByPlanner(param("skip"), "bigint")}
      limit ${unseenByPlanner(param("take"), "bigint")}
    ) ${highlights}
    order by ${publishedAt} desc, ${id} desc`,
  ),
);

export function readHighlights(
  db: Database,
  { page, pageSize, after }: HighlightPage,
  now: Date,
) {
  return selectPage(db, {
    afterTime: after?.publishedAt ?? "infinity",
    afterId: after?.id ?? "",
    skip: (page - 1) * pageSize,
    take: pageSize,
    now,
  });
}
