import { Loaded } from "components/Loaded";
import { PlayerProfile } from "components/Players/PlayerProfile";
import { DetailScreen } from "components/Screen/DetailScreen";
import { Page } from "components/Screen/Page";
import { ProfileSkeleton } from "components/Skeletons/shapes";
import { useRuntime } from "contexts/RuntimeContext";
import { useLocalSearchParams } from "expo-router";
import { useRemote } from "hooks/useRemote";

export default function PlayerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const player = useRemote(useRuntime().queries.player(id));
  return (
    <DetailScreen title="Player" remotes={[player]}>
      <Loaded
        remote={player}
        skeleton={
          <Page>
            <ProfileSkeleton />
          </Page>
        }
      >
        {(detail) => <PlayerProfile player={detail} />}
      </Loaded>
    </DetailScreen>
  );
}
