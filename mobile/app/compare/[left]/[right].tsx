import { ComparisonChart } from "components/Comparison/ComparisonChart";
import { SaveBar } from "components/Comparison/SaveBar";
import { ShareButton } from "components/Comparison/ShareButton";
import { Loaded } from "components/Loaded";
import { DetailScreen } from "components/Screen/DetailScreen";
import { ComparisonSkeleton } from "components/Skeletons/ComparisonSkeleton";
import { router, useLocalSearchParams } from "expo-router";
import { useInterstitialOnLeaving } from "hooks/Ads/useInterstitialOnLeaving";
import { useComparison } from "hooks/Comparison/useComparison";
import { comparisonTitle } from "services/device/savedComparisons";
import { mapPair } from "utils/pair";

type Params = {
  left: string;
  right: string;
  leftSeason?: string;
  rightSeason?: string;
};

export default function ComparisonRoute() {
  const { left, right, leftSeason, rightSeason } =
    useLocalSearchParams<Params>();
  const teamIds = { left, right };
  const seasonIds = { left: leftSeason, right: rightSeason };
  const comparison = useComparison(teamIds, seasonIds);
  const { saved, sameTeam, current, shown, meetings, forecast } = comparison;
  useInterstitialOnLeaving();

  const teams =
    current.data &&
    mapPair(current.data, ({ team }, side) => ({
      id: teamIds[side],
      name: team.name,
    }));
  return (
    <DetailScreen
      title={saved ? comparisonTitle(saved) : "Comparison"}
      remotes={[shown, meetings, forecast]}
      right={
        !sameTeam &&
        shown.data && (
          <ShareButton
            stats={shown.data}
            meetings={meetings.data}
            seasonIds={seasonIds}
          />
        )
      }
      footer={!sameTeam && teams && <SaveBar teams={teams} saved={saved} />}
    >
      <Loaded remote={current} skeleton={<ComparisonSkeleton />}>
        {(stats) => (
          <ComparisonChart
            comparison={comparison}
            current={stats}
            seasonIds={seasonIds}
            onChooseSeason={(side, seasonId) =>
              router.setParams({ [`${side}Season`]: seasonId })
            }
            onSwap={() =>
              router.setParams({
                left: right,
                right: left,
                leftSeason: rightSeason,
                rightSeason: leftSeason,
              })
            }
          />
        )}
      </Loaded>
    </DetailScreen>
  );
}
