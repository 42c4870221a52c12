import type { MatchInSeason } from "@centrespot/core/records/match";
import { Credit } from "components/Footnote";
import { Loaded } from "components/Loaded";
import { MatchCards } from "components/Matches/MatchCards";
import { Section } from "components/Section";
import { MatchesSkeleton } from "components/Skeletons/shapes";
import { Text } from "components/Text";
import type { PickedTeam } from "services/slots";
import type { Remote } from "utils/remote";
import { FollowedTeams } from "./FollowedTeams";

interface Props {
  followed: readonly PickedTeam[];
  /** The followed teams' next matches or, with none followed, some notable ones. */
  matches: Remote<MatchInSeason[]>;
  onPick: (team: PickedTeam) => void;
}

export function Suggestions({ followed, matches, onPick }: Props) {
  const allPlayed = matches.data?.[0]?.status === "finished";
  const featuredTitle = allPlayed ? "Latest matches" : "Coming up";
  return (
    <Section title={followed.length > 0 ? "Following" : featuredTitle}>
      {followed.length > 0 && (
        <FollowedTeams teams={followed} onPick={onPick} />
      )}
      <Loaded remote={matches} skeleton={<MatchesSkeleton count={2} />}>
        {(suggested) =>
          suggested.length === 0 ? (
            <Text tone="secondary">
              No match is scheduled. Pick any two teams above.
            </Text>
          ) : (
            <>
              <MatchCards matches={suggested} opens="comparison" />
              <Credit sources={suggested.map(({ season }) => season)} />
            </>
          )
        }
      </Loaded>
    </Section>
  );
}
