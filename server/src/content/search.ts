import { SEARCH_RESULT_LIMIT } from "@centrespot/core/limits";
import { foldedWords } from "@centrespot/core/names/fold";
import type { Player } from "@centrespot/core/records/player";
import type { Team } from "@centrespot/core/records/team";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../db/connection";
import { playerCards, teamCards } from "../db/schema/derived";
import {
  playerTerms,
  STEM_LENGTHS,
  stemOf,
  teamTerms,
  type TermsTable,
} from "../db/schema/search";
import type { Sendable } from "./JsonText";
import { jsonArray } from "./sql/json";
import { prepareList, unseenByPlanner, type Param } from "./sql/prepare";

type Question = {
  /** The whole query, folded. */
  phrase: string;
  longestWord: string;
  /** One LIKE pattern per word. Folding has left no wildcard in them. */
  wordPatterns: string[];
  limit: number;
};

/** The ways to match, best first: the exact name, the start of a name, the starts of words. */
function waysToMatch(
  terms: TermsTable,
  stemLength: number,
  param: Param<Question>,
): SQL[] {
  const phrase = unseenByPlanner(param("phrase"), "text");
  const longestWord = unseenByPlanner(param("longestWord"), "text");
  const wordPatterns = unseenByPlanner(param("wordPatterns"), "text[]");
  const startsWith = (prefix: SQL) => sql`
    ${stemOf(terms.term, stemLength)} = ${stemOf(prefix, stemLength)}
    and starts_with(${terms.term}, ${prefix})`;
  return [
    sql`${terms.wholeName} and ${terms.term} = ${phrase}`,
    sql`${terms.wholeName} and ${startsWith(phrase)}`,
    sql`not ${terms.wholeName} and ${startsWith(longestWord)} and ${terms.words} like all (${wordPatterns})`,
  ];
}

/** The most prominent of each way to match. The best of all must be among them. */
function candidates(terms: TermsTable, ways: SQL[]): SQL {
  const ranked = ways.map(
    (matches, rank) => sql`(
      select distinct on (${terms.prominence}, ${terms.id})
        ${terms.prominence}, ${terms.id}, ${rank} as rank
      from ${terms}
      where ${matches}
      order by ${terms.prominence} desc, ${terms.id} desc
      limit ${SEARCH_RESULT_LIMIT}
    )`,
  );
  return sql.join(ranked, sql` union all `);
}

/** There is a statement for each stem index, and a query takes the longest stem that it has the letters for. */
function searchIn<Found>(
  name: string,
  terms: TermsTable,
  cards: typeof teamCards | typeof playerCards,
) {
  const statements = STEM_LENGTHS.map((stemLength) => ({
    stemLength,
    run: prepareList<Question, Found>(`${name}_${stemLength}`, (param) =>
      jsonArray(
        sql`(select ${cards.record} from ${cards} where ${cards.id} = best.id)`,
        sql`from (
          select id
          from (${candidates(terms, waysToMatch(terms, stemLength, param))}) found
          group by id, prominence
          order by min(rank), prominence desc, id desc
          limit ${unseenByPlanner(param("limit"), "bigint")}
        ) best`,
      ),
    ),
  }));

  return async (
    db: Database,
    query: string,
    limit: number,
  ): Promise<Sendable<Found[]>> => {
    const words = foldedWords(query);
    const longestWord = words.reduce(
      (a, b) => (b.length >= a.length ? b : a),
      "",
    );
    const letters = Array.from(longestWord).length;
    const statement = statements.find(
      ({ stemLength }) => stemLength <= letters,
    );
    if (!statement) return [];
    return statement.run(db, {
      phrase: words.join(" "),
      longestWord,
      wordPatterns: words.map((word) => `% ${word}%`),
      limit: Math.min(limit, SEARCH_RESULT_LIMIT),
    });
  };
}

export const searchTeams = searchIn<Team>("search_teams", teamTerms, teamCards);
export const searchPlayers = searchIn<Player>(
  "search_players",
  playerTerms,
  playerCards,
);
