import { PlayerSearch } from "components/Players/PlayerSearch";
import { TabScreen } from "components/Screen/TabScreen";
import { links, open } from "utils/links";

export default function PlayersRoute() {
  return (
    <TabScreen title="Players" withBanner>
      <PlayerSearch
        invitation={{
          title: "Find a player",
          hint: "The first letters of a name are enough.",
        }}
        onPick={({ id }) => open(links.player(id))}
      />
    </TabScreen>
  );
}
