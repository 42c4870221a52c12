import { HIGHLIGHTS_PAGE_SIZE } from "@centrespot/core/limits";
import type { Highlight } from "@centrespot/core/records/highlight";
import { highlights } from "../fixtures";

/** `after` is `<publishedAt>,<id>`, which sorts as the highlights do. */
export function highlightPage(
  page = 1,
  pageSize = HIGHLIGHTS_PAGE_SIZE,
  after?: string,
): Highlight[] {
  return highlights
    .filter(({ publishedAt, id }) => !after || `${publishedAt},${id}` < after)
    .slice((page - 1) * pageSize, page * pageSize);
}
