import {
  QUERY_MAX_LENGTH,
  QUERY_MIN_LENGTH,
  SEARCH_RESULT_LIMIT,
} from "@centrespot/core/limits";
import { MatchStatus } from "@centrespot/core/records/match";
import { z } from "zod";

const ID_MAX_LENGTH = 200;

// PostgreSQL's text cannot hold NUL.
const Text = z
  .string()
  .refine((text) => !text.includes("\0"), "Invalid character: NUL");

export const Id = Text.min(1).max(ID_MAX_LENGTH);

export const ById = z.object({ id: Id });

export const countUpTo = (max: number) =>
  z.coerce.number().int().min(1).max(max);

export const CommaList = z.string().transform((list) => list.split(","));

export const statusList = (byDefault: readonly MatchStatus[]) =>
  CommaList.pipe(z.array(MatchStatus))
    .prefault(byDefault.join())
    .describe(`A comma list of ${MatchStatus.options.join(", ")}`);

export const Search = z.object({
  q: Text.trim()
    .min(QUERY_MIN_LENGTH)
    .max(QUERY_MAX_LENGTH)
    .describe("The start of any words of a name, in any case or accents"),
  limit: countUpTo(SEARCH_RESULT_LIMIT).default(SEARCH_RESULT_LIMIT),
});
