import { Loaded } from "components/Loaded";
import { Page } from "components/Screen/Page";
import { TabScreen } from "components/Screen/TabScreen";
import { FilterableSeasonList } from "components/Seasons/FilterableSeasonList";
import { RowsSkeleton } from "components/Skeletons/shapes";
import { useRuntime } from "contexts/RuntimeContext";
import { useRemote } from "hooks/useRemote";

export default function LeaguesRoute() {
  const leagues = useRemote(useRuntime().queries.leagues());
  return (
    <TabScreen title="Leagues" remotes={[leagues]} withBanner>
      <Loaded
        remote={leagues}
        skeleton={
          <Page>
            <RowsSkeleton />
          </Page>
        }
      >
        {(loadedLeagues) => <FilterableSeasonList leagues={loadedLeagues} />}
      </Loaded>
    </TabScreen>
  );
}
