import type { PlayerDetail } from "@centrespot/core/records/player";
import { PairedBars } from "components/Charts/PairedBars";
import { Crest } from "components/Crest";
import { Credit } from "components/Footnote";
import { Picker } from "components/Picker";
import { Portrait } from "components/Portrait";
import { Page } from "components/Screen/Page";
import { Switcher } from "components/Switcher";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { links, open } from "utils/links";
import { mapPair, SIDES, type Pair } from "utils/pair";
import { playerMetrics, type Basis } from "utils/playerMetrics";
import { seasonName, spoken } from "utils/words";

const BASES = [
  { value: "totals", label: "Totals" },
  { value: "perNinety", label: "Per 90 minutes" },
] as const;

export function PlayerComparison({ players }: { players: Pair<PlayerDetail> }) {
  const [basis, setBasis] = useState<Basis>("totals");
  const [chosen, setChosen] = useState({ left: 0, right: 0 });
  const stats = mapPair(
    players,
    ({ seasonStats }, side) => seasonStats[chosen[side]],
  );

  return (
    <Page>
      <View style={layout.stack}>
        <View style={layout.columns}>
          <Face player={players.left} />
          <Face player={players.right} />
        </View>
        <View style={layout.columns}>
          {SIDES.map((side) => (
            <Picker
              key={side}
              label={`${players[side].name} season`}
              options={players[side].seasonStats.map(
                ({ season, team }, index) => ({
                  value: index,
                  label: seasonName(season),
                  detail: team?.name,
                }),
              )}
              value={chosen[side]}
              detail={stats[side]?.team?.name}
              emptyText="No season yet"
              onChange={(index) => setChosen({ ...chosen, [side]: index })}
            />
          ))}
        </View>
        <PairedBars
          contenders={mapPair(stats, (stat, side) => ({
            name: players[side].name,
            color: stat?.team?.color ?? null,
            emblem: <Crest url={stat?.team?.crestUrl ?? null} />,
          }))}
          metrics={playerMetrics(stats, basis)}
        />
        <Switcher
          label="Figures shown"
          options={BASES}
          value={basis}
          onChange={setBasis}
        />
        <Credit sources={[stats.left?.season, stats.right?.season]} />
      </View>
    </Page>
  );
}

function Face({ player }: { player: PlayerDetail }) {
  return (
    <Touchable
      label={spoken(player.name, player.position)}
      onPress={() => open(links.player(player.id))}
      style={styles.face}
    >
      <Portrait url={player.photoUrl} size={96} />
      <Text size={20} weight="semibold" align="center" fitted>
        {player.name}
      </Text>
      <Text size={12} tone="secondary" align="center">
        {player.position}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: "center", gap: 2 },
});
