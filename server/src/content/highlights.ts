import type { Highlight } from "@centrespot/core/records/highlight";
import { sql } from "drizzle-orm";
import type { Database } from "../db/connection";
import { highlightCards } from "../db/schema/derived";
import type { HighlightPage } from "./content";
import { jsonArray } from "./sql/json";
import { prepareStatement, prepareList, unseenByPlanner } from "./sql/prepare";

const { id, publishedAt, record } = highlightCards;

export const readHighlight = prepareStatement<
  { id: string; now: Date },
  Highlight
>(
  "highlight",
  (param) => sql`
    select ${record}
    from ${highlightCards}
    where ${id} = ${param("id")} and ${publishedAt} <= ${param("now")}`,
);

type PageParams = {
  afterTime: string;
  afterId: string;
  offset: number;
  limit: number;
  now: Date;
};

const selectPage = prepareList<PageParams, Highlight>("highlights", (param) =>
  jsonArray(
    record,
    sql`from ${highlightCards}
      where ${publishedAt} <= least(${param("now")}::timestamptz, ${param("afterTime")})
        and (${publishedAt} < ${param("afterTime")} or ${id} < ${param("afterId")})
      order by ${publishedAt} desc, ${id} desc
      offset ${unseenByPlanner(param("offset"), "bigint")}
      limit ${unseenByPlanner(param("limit"), "bigint")}`,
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
    offset: (page - 1) * pageSize,
    limit: pageSize,
    now,
  });
}
