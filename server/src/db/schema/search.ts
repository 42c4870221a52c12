import { sql, type SQLWrapper } from "drizzle-orm";
import { boolean, doublePrecision, index, pgTable } from "drizzle-orm/pg-core";
import { key } from "../columns";

/**
 * Terms are indexed by their first letters, and under those by prominence. So
 * a search reads the best matches first and stops, however many there are.
 */
export const STEM_LENGTHS = [4, 3, 2, 1];

export const stemOf = (text: SQLWrapper, length: number) =>
  sql`left(${text}, ${sql.raw(String(length))})`;

const termsTable = (name: string) =>
  pgTable(
    name,
    {
      id: key().notNull(),
      // A folded name, or one word of one.
      term: key().notNull(),
      wholeName: boolean().notNull(),
      // On a word's row: every word of the record, each after a space.
      words: key(),
      prominence: doublePrecision().notNull(),
    },
    ({ id, term, wholeName, words, prominence }) => [
      index().on(id),
      index(`${name}_exact_index`)
        .on(term, prominence, id)
        .where(sql`whole_name`),
      ...STEM_LENGTHS.map((length) =>
        // The last two columns spare a search from reading the table itself.
        index(`${name}_stem_${length}_index`).on(
          stemOf(term, length),
          wholeName,
          prominence,
          id,
          term,
          words,
        ),
      ),
    ],
  );

export type TermsTable = ReturnType<typeof termsTable>;

export const teamTerms = termsTable("team_terms");
export const playerTerms = termsTable("player_terms");
