import type { PlayerDetail } from "@centrespot/core/records/player";
import { Badge } from "components/Badge";
import { Button } from "components/Button";
import { Credit } from "components/Footnote";
import { Portrait } from "components/Portrait";
import { ProfileName } from "components/ProfileName";
import { Page } from "components/Screen/Page";
import { Section } from "components/Section";
import { Text } from "components/Text";
import { RADIUS, SPACE } from "constants/theme";
import { View } from "react-native";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { links, open } from "utils/links";
import { dotted } from "utils/words";
import { PlayerFacts } from "./PlayerFacts";
import { PlayerSeason } from "./PlayerSeason";

export function PlayerProfile({ player }: { player: PlayerDetail }) {
  const styles = useStyles();
  const role = dotted(
    player.position,
    player.shirt !== null && `#${player.shirt}`,
  );
  return (
    <Page>
      <View style={layout.stack}>
        <View style={layout.centred}>
          <View style={styles.ring}>
            <Portrait url={player.photoUrl} size={140} />
          </View>
          {role !== "" && (
            <View style={styles.role}>
              <Badge text={role} />
            </View>
          )}
          <ProfileName name={player.name} />
        </View>
        <PlayerFacts player={player} />
        <Button
          title="Compare with another player"
          icon="stats-chart-outline"
          kind="outlined"
          onPress={() => open(links.rivalSearch(player.id))}
        />
      </View>
      <Section title="Season stats">
        {player.seasonStats.length === 0 && (
          <Text tone="secondary">No season figures for this player yet.</Text>
        )}
        {player.seasonStats.map((stat) => (
          <PlayerSeason key={`${stat.seasonId} ${stat.team?.id}`} stat={stat} />
        ))}
        <Credit sources={player.seasonStats.map(({ season }) => season)} />
      </Section>
    </Page>
  );
}

const useStyles = themed((palette) => ({
  ring: {
    padding: 3,
    borderWidth: 3,
    borderColor: palette.ink,
    borderRadius: RADIUS.pill,
  },
  role: { marginTop: -SPACE.gap },
}));
