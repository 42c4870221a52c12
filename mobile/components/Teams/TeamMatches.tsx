import type { MatchInSeason } from "@centrespot/core/records/match";
import { MatchCards } from "components/Matches/MatchCards";
import { Section } from "components/Section";
import { Text } from "components/Text";

const FIXTURES_SHOWN = 3;

export function TeamMatches({
  matches,
}: {
  matches: readonly MatchInSeason[];
}) {
  const groups = [
    {
      title: "Next matches",
      shown: matches
        .filter(({ status }) => status !== "finished")
        .slice(0, FIXTURES_SHOWN),
      none: "No match is scheduled.",
    },
    {
      title: "Recent matches",
      shown: matches.filter(({ status }) => status === "finished").reverse(),
      none: "No match has been played yet.",
    },
  ];
  return groups.map(({ title, shown, none }) => (
    <Section key={title} title={title}>
      {shown.length > 0 ? (
        <MatchCards matches={shown} />
      ) : (
        <Text tone="secondary">{none}</Text>
      )}
    </Section>
  ));
}
