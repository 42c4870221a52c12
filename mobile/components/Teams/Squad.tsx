import type { Player } from "@centrespot/core/records/player";
import { Portrait } from "components/Portrait";
import { Row } from "components/Row";
import { Text } from "components/Text";
import { links, open } from "utils/links";
import { dotted, spoken } from "utils/words";

export function Squad({ players }: { players: readonly Player[] }) {
  if (players.length === 0)
    return <Row title="No players are listed." tone="secondary" />;
  return players.map(({ id, name, position, nationality, shirt, photoUrl }) => (
    <Row
      key={id}
      title={name}
      detail={dotted(position, nationality)}
      label={spoken(name, position, nationality, shirt !== null && `#${shirt}`)}
      leading={<Portrait url={photoUrl} />}
      trailing={
        <Text size={18} weight="semibold" tone="secondary">
          {shirt}
        </Text>
      }
      onPress={() => open(links.player(id))}
    />
  ));
}
