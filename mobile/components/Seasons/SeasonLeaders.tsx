import type { Leaders } from "@centrespot/core/records/leaders";
import { Message } from "components/Message";
import { Portrait } from "components/Portrait";
import { Row } from "components/Row";
import { GroupedList } from "components/Screen/GroupedList";
import { Text } from "components/Text";
import { StyleSheet } from "react-native";
import { links, open } from "utils/links";
import { counted, spoken } from "utils/words";

const LISTS = [
  { title: "Top scorers", field: "goals", unit: "goal" },
  { title: "Top assists", field: "assists", unit: "assist" },
] as const;

export function SeasonLeaders({ leaders }: { leaders: Leaders }) {
  return (
    <GroupedList
      ruled
      sections={LISTS.map(({ title, field, unit }) => ({
        title,
        items: leaders[field].map((leader) => ({
          ...leader,
          unit,
          id: `${unit} ${leader.player.id}`,
        })),
      }))}
      empty={
        <Message
          icon="medal-outline"
          title="No Data"
          hint="This season has no player figures. Try another season."
        />
      }
      renderItem={({ rank, player, team, total, unit }) => (
        <Row
          title={player.name}
          detail={team?.name}
          label={spoken(
            `#${rank}`,
            player.name,
            team?.name,
            counted(total, unit),
          )}
          leading={
            <>
              <Text
                size={14}
                weight="semibold"
                tone="secondary"
                align="center"
                fitted
                style={styles.rank}
              >
                {rank}
              </Text>
              <Portrait url={player.photoUrl} />
            </>
          }
          trailing={
            <Text size={24} weight="bold">
              {total}
            </Text>
          }
          onPress={() => open(links.player(player.id))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20 },
});
