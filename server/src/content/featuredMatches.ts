import type { MatchInSeason } from "@centrespot/core/records/match";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { AGENDA_PART, teamCards } from "../db/schema/derived";
import { matches } from "../db/schema/matches";
import { lastResults, matchesOf, nextFixtures } from "./sql/agenda";
import { prepareList } from "./sql/prepare";

const MATCHES_FEATURED = 5;
// Only the top clubs' matches are weighed, so the cost does not grow with the catalogue.
const CLUBS_CONSIDERED = 20;
// In hours, because the length of a day depends on the session's time zone.
const WEEK = sql`interval '168 hours'`;
const MONTH = sql`interval '720 hours'`;

const prominenceOf = (teamId: SQLWrapper) =>
  sql`(select ${teamCards.prominence} from ${teamCards} where ${teamCards.id} = ${teamId})`;

const pairingProminence = sql`(
  select ${prominenceOf(matches.homeTeamId)} + ${prominenceOf(matches.awayTeamId)}
  from ${matches}
  where ${matches.id} = match_id
)`;

/** Takes one agenda entry from each of the top clubs whose entry qualifies, and keeps the best pairings. */
function topPairings(clubEntry: SQL, qualifies: SQL): SQL {
  return sql`(
    select match_id, part, sort_at
    from (
      select entry.*
      from ${teamCards}, lateral ${clubEntry} entry
      where ${qualifies}
      order by ${teamCards.prominence} desc, ${teamCards.id} desc
      limit ${CLUBS_CONSIDERED}
    ) candidates
    group by match_id, part, sort_at
    order by ${pairingProminence} desc, match_id
    limit ${MATCHES_FEATURED}
  )`;
}

function comingPairings(now: SQLWrapper): SQL {
  const firstToCome = sql`(
    select coalesce(min(${matches.sortAt}), ${now})
    from ${matches}
    where ${matches.status} = 'scheduled'
      and ${matches.date} is not null
      and ${matches.sortAt} >= ${now}
  )`;
  return topPairings(
    nextFixtures(teamCards.id, 1, now),
    sql`entry.part = ${AGENDA_PART.dated} and entry.sort_at < ${firstToCome} + ${WEEK}`,
  );
}

function playedPairings(): SQL {
  const lastPlayed = sql`(
    select max(${matches.sortAt}) from ${matches} where ${matches.status} = 'finished'
  )`;
  return topPairings(
    lastResults(teamCards.id, 1),
    sql`entry.sort_at > ${lastPlayed} - ${MONTH}`,
  );
}

export const readFeaturedMatches = prepareList<{ now: Date }, MatchInSeason>(
  "featured_matches",
  (param) => sql`(
    with coming as ${comingPairings(param("now"))}
    select case
      when exists (table coming) then ${matchesOf(sql`table coming`)}
      else ${matchesOf(playedPairings())}
    end
  )`,
);
