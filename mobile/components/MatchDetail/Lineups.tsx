import type {
  LineupEntry,
  MatchDetail,
} from "@centrespot/core/records/matchDetail";
import { Panel } from "components/Panel";
import { Row } from "components/Row";
import { Segments } from "components/Segments";
import { Text } from "components/Text";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { openerOfPlayer } from "utils/links";
import { spoken } from "utils/words";
import { Divider } from "./Divider";
import { NotAvailable } from "./NotAvailable";

export function Lineups({
  match: { lineups, homeTeam, awayTeam },
}: {
  match: MatchDetail;
}) {
  const [chosenId, setChosenId] = useState<string>();
  const teams = [homeTeam, awayTeam];
  const lineupOf = (id: string) =>
    lineups.filter(({ teamId }) => teamId === id);
  const shownId =
    chosenId ?? teams.find(({ id }) => lineupOf(id).length > 0)?.id;
  if (!shownId) return <NotAvailable />;

  const entries = lineupOf(shownId);
  return (
    <Panel>
      <Segments
        label="Lineups"
        options={teams.map(({ id, name }) => ({ value: id, label: name }))}
        value={shownId}
        onChange={setChosenId}
      />
      {entries.length === 0 && <NotAvailable />}
      <Group
        title="Starters"
        entries={entries.filter(({ starter }) => starter)}
      />
      <Group
        title="Substitutes"
        entries={entries.filter(({ starter }) => !starter)}
      />
    </Panel>
  );
}

function Group({
  title,
  entries,
}: {
  title: string;
  entries: readonly LineupEntry[];
}) {
  if (entries.length === 0) return null;
  const numbered = entries.some(({ shirt }) => shirt !== null);
  return (
    <>
      <Divider text={title} />
      {entries.map(({ playerId, playerName, shirt, position }, index) => (
        <Row
          key={index}
          inPanel
          title={playerName}
          label={spoken(shirt !== null && `#${shirt}`, playerName, position)}
          leading={
            numbered && (
              <Text weight="semibold" align="right" fitted style={styles.shirt}>
                {shirt}
              </Text>
            )
          }
          trailing={
            <Text size={12} tone="secondary" fitted>
              {position}
            </Text>
          }
          onPress={openerOfPlayer(playerId)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  shirt: { minWidth: 22 },
});
