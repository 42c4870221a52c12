import { Loaded } from "components/Loaded";
import { PlayerComparison } from "components/Players/PlayerComparison";
import { DetailScreen } from "components/Screen/DetailScreen";
import { ComparisonSkeleton } from "components/Skeletons/ComparisonSkeleton";
import { useRuntime } from "contexts/RuntimeContext";
import { useLocalSearchParams } from "expo-router";
import { useRemote } from "hooks/useRemote";
import { pairRemotes } from "utils/remote";

export default function PlayerComparisonRoute() {
  const { id, rival } = useLocalSearchParams<{ id: string; rival: string }>();
  const { queries } = useRuntime();
  const players = pairRemotes(
    useRemote(queries.player(id)),
    useRemote(queries.player(rival)),
  );
  return (
    <DetailScreen title="Player comparison" remotes={[players]}>
      <Loaded remote={players} skeleton={<ComparisonSkeleton />}>
        {(both) => <PlayerComparison players={both} />}
      </Loaded>
    </DetailScreen>
  );
}
