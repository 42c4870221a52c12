import { resembles } from "@centrespot/core/names/club";
import { groupBy } from "@centrespot/core/rules/collections";
import type { League } from "../../compare/drafts";
import { memoize } from "../../memoize";
import type { Context } from "../context";
import { namesAfter, namesOf } from "../names";
import type { Clubs } from "./clubs";
import type { ClubRow, Newcomer } from "./mentions";

// Earlier than this, or in a cup, two real clubs may have only one club's share of matches.
const TELLING_NUMBER_OF_MATCHES = 6;

/**
 * Sources respell a club in mid-season. Two like names that never meet, and
 * between them play about one club's share of matches, are one club.
 */
export function joinSplitClubs(
  { drafts: { teams }, problems }: Context,
  clubs: Clubs,
  league: League,
  rows: readonly ClubRow[],
  newcomers: readonly Newcomer[],
): void {
  const idOf = memoize((text: string) => clubs.find(text, league)[0]?.id);
  const entries = rows
    .flatMap(({ stage, home, away }) =>
      home && away && !stage ? [home, away] : [],
    )
    .flatMap((text) => idOf(text) ?? []);
  const byClub = groupBy(entries, (id) => id);
  const played = (id: string) => byClub.get(id)?.length ?? 0;
  const counts = [...byClub.keys()].map(played).sort((a, b) => a - b);
  // The upper quartile, because stray spellings may be half of all the names.
  const usual = counts[Math.floor(counts.length * 0.75)] ?? 0;
  if (usual < TELLING_NUMBER_OF_MATCHES) return;

  const rarestFirst = newcomers.toReversed();
  for (const { row, column, club } of rarestFirst) {
    const [whole, another] = [...byClub.keys()]
      .filter(
        (id) => id !== club.id && played(id) + played(club.id) < usual * 1.5,
      )
      .flatMap((id) => teams.find(id) ?? [])
      .filter(
        (other) =>
          resembles(other.name, club.name) && !clubs.meets(club.name, other),
      );
    if (!whole || another || played(club.id) === 0) continue;
    clubs.put({
      ...whole,
      ...namesAfter(whole, whole.name, namesOf(teams.get(club.id))),
    });
    teams.remove(club.id);
    problems.warn(
      row,
      `"${club.name}" counts as "${whole.name}": they never meet, and share one club's matches. If they are two clubs, give each a teams row.`,
      column,
    );
  }
}
