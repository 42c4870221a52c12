import type { Player } from "@centrespot/core/records/player";
import { PlayerSearch } from "components/Players/PlayerSearch";
import { DetailScreen } from "components/Screen/DetailScreen";
import { useRuntime } from "contexts/RuntimeContext";
import { useLocalSearchParams } from "expo-router";
import { useRemote } from "hooks/useRemote";
import { showToast } from "services/toasts";
import { links, open } from "utils/links";

export default function RivalSearchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const player = useRemote(useRuntime().queries.player(id));

  function pick(rival: Player) {
    if (rival.id === id) showToast("Pick two different players");
    else open(links.playerComparison(id, rival.id));
  }

  return (
    <DetailScreen title="Pick a rival">
      <PlayerSearch
        invitation={{
          title: `${player.data?.name ?? "This player"} against…`,
          hint: "Search for the player to compare with.",
        }}
        onPick={pick}
      />
    </DetailScreen>
  );
}
