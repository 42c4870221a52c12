import { HIGHLIGHTS_PAGE_SIZE } from "@centrespot/core/limits";
import { Highlight } from "@centrespot/core/records/highlight";
import { z } from "zod";
import type { Content } from "../../content/content";
import { orNotFound, replies, type Api } from "./api";
import { ById, CommaList, countUpTo, Id } from "./parameters";

const MAX_PAGE = 10_000;
const MAX_PAGE_SIZE = 100;

// ISO 8601 has a year 0, and PostgreSQL does not.
const Instant = z.iso
  .datetime()
  .refine((instant) => !instant.startsWith("0000"), "Invalid year")
  .transform((instant) => new Date(instant).toISOString());

const HighlightPage = z.object({
  page: countUpTo(MAX_PAGE).default(1),
  pageSize: countUpTo(MAX_PAGE_SIZE).default(HIGHLIGHTS_PAGE_SIZE),
  after: CommaList.pipe(z.tuple([Instant, Id], "Expected <publishedAt>,<id>"))
    .transform(([publishedAt, id]) => ({ publishedAt, id }))
    .optional()
    .describe("`<publishedAt>,<id>` of the last one held. Pages count from it"),
});

export function addHighlightRoutes(api: Api, content: Content): void {
  api.get(
    "/highlights",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "A page of highlights, newest first",
        querystring: HighlightPage,
        response: replies(z.array(Highlight)),
      },
    },
    ({ query }) => content.highlights(query),
  );

  api.get(
    "/highlights/:id",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "A highlight",
        params: ById,
        response: replies(Highlight),
      },
    },
    ({ params }) => orNotFound(content.highlight(params.id)),
  );
}
