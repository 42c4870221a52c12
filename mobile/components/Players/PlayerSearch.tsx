import type { Player } from "@centrespot/core/records/player";
import { Message } from "components/Message";
import { Portrait } from "components/Portrait";
import { Row } from "components/Row";
import { Page } from "components/Screen/Page";
import { RecentChips } from "components/Search/RecentChips";
import { OfflineSearchNote, SearchField } from "components/Search/SearchField";
import { SearchResults } from "components/Search/SearchResults";
import { useRuntime } from "contexts/RuntimeContext";
import { useSearch } from "hooks/Search/useSearch";
import { View } from "react-native";
import { layout } from "styles/layout";
import { dotted } from "utils/words";

interface Props {
  /** Shown until a search is made. */
  invitation: { title: string; hint: string };
  onPick: (player: Player) => void;
}

export function PlayerSearch({ invitation, onPick }: Props) {
  const search = useSearch("player", useRuntime().queries.searchPlayers);
  return (
    <Page>
      <View style={layout.stack}>
        <SearchField
          label="Player name"
          placeholder="First or last name"
          search={search}
        />
        <OfflineSearchNote />
        <RecentChips
          kind="player"
          oneLine={search.results !== null}
          onPick={search.submit}
        />
        {!search.results && <Message icon="person-outline" {...invitation} />}
        <SearchResults
          search={search}
          renderResult={(player) => (
            <Row
              key={player.id}
              title={player.name}
              detail={dotted(
                player.team?.name,
                player.position,
                player.nationality,
              )}
              leading={<Portrait url={player.photoUrl} />}
              onPress={() => onPick(player)}
            />
          )}
        />
      </View>
    </Page>
  );
}
