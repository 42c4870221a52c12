import { Loaded } from "components/Loaded";
import { MatchReport } from "components/MatchDetail/MatchReport";
import { DetailScreen } from "components/Screen/DetailScreen";
import { ComparisonSkeleton } from "components/Skeletons/ComparisonSkeleton";
import { useRuntime } from "contexts/RuntimeContext";
import { useLocalSearchParams } from "expo-router";
import { useRemote } from "hooks/useRemote";

export default function MatchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useRemote(useRuntime().queries.match(id));
  return (
    <DetailScreen title="Match" remotes={[match]}>
      <Loaded remote={match} skeleton={<ComparisonSkeleton />}>
        {(detail) => <MatchReport match={detail} />}
      </Loaded>
    </DetailScreen>
  );
}
