import { Deferred } from "components/Deferred";
import { Credit } from "components/Footnote";
import { Loaded } from "components/Loaded";
import { DetailScreen } from "components/Screen/DetailScreen";
import { Page } from "components/Screen/Page";
import { Section } from "components/Section";
import {
  MatchesSkeleton,
  ProfileSkeleton,
  RowsSkeleton,
} from "components/Skeletons/shapes";
import { Squad } from "components/Teams/Squad";
import { TeamMatches } from "components/Teams/TeamMatches";
import { TeamProfile } from "components/Teams/TeamProfile";
import { TeamSeason } from "components/Teams/TeamSeason";
import { useRuntime } from "contexts/RuntimeContext";
import { useLocalSearchParams } from "expo-router";
import { useRemote } from "hooks/useRemote";

export default function TeamRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queries } = useRuntime();
  const stats = useRemote(queries.teamStats(id));
  const matches = useRemote(queries.teamMatches(id));
  const squad = useRemote(queries.squad(id));

  return (
    <DetailScreen title="Team" remotes={[stats, matches, squad]}>
      <Loaded
        remote={stats}
        skeleton={
          <Page>
            <ProfileSkeleton />
          </Page>
        }
      >
        {(figures) => (
          <Page>
            <TeamProfile team={figures.team} linkedId={id} />
            <TeamSeason stats={figures} />
            <Deferred>
              <Loaded remote={matches} skeleton={<MatchesSkeleton count={3} />}>
                {(all) => <TeamMatches matches={all} />}
              </Loaded>
              <Section title="Squad" ruled={squad.data !== undefined}>
                <Loaded remote={squad} skeleton={<RowsSkeleton count={4} />}>
                  {(players) => <Squad players={players} />}
                </Loaded>
              </Section>
              <Credit
                sources={[figures, ...(matches.data ?? [])].map(
                  ({ season }) => season,
                )}
              />
            </Deferred>
          </Page>
        )}
      </Loaded>
    </DetailScreen>
  );
}
