import { Loaded } from "components/Loaded";
import { Page } from "components/Screen/Page";
import { TabScreen } from "components/Screen/TabScreen";
import { SeasonList } from "components/Seasons/SeasonList";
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
        {(all) => <SeasonList leagues={all} />}
      </Loaded>
    </TabScreen>
  );
}
