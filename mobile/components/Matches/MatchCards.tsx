import type { MatchInSeason } from "@centrespot/core/records/match";
import { MatchCard } from "./MatchCard";

interface Props {
  matches: readonly MatchInSeason[];
  opens?: "comparison";
}

/** A few matches from any leagues, each naming its own. */
export function MatchCards({ matches, opens }: Props) {
  return matches.map((match) => (
    <MatchCard
      key={match.id}
      match={match}
      caption={match.season.leagueName}
      opens={opens}
    />
  ));
}
