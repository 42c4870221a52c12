import type { Player } from "@centrespot/core/records/player";
import { Crest } from "components/Crest";
import { Icon } from "components/Icon";
import { Row } from "components/Row";
import { Text } from "components/Text";
import { useToday } from "hooks/useToday";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { ageOn, formatBirthDate } from "utils/dates";
import { links, open } from "utils/links";
import { UNKNOWN } from "utils/metrics";

export function PlayerFacts({
  player: { nationality, birthDate, team },
}: {
  player: Player;
}) {
  const today = useToday();
  const facts = [
    { label: "Nationality", value: nationality },
    { label: "Born", value: birthDate && formatBirthDate(birthDate) },
    { label: "Age", value: birthDate && ageOn(today, birthDate) },
  ];
  return (
    <View style={useSurfaces().card}>
      <View style={[layout.columns, layout.padded, styles.facts]}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Text size={12} tone="secondary">
              {label}
            </Text>
            <Text weight="medium">{value ?? UNKNOWN}</Text>
          </View>
        ))}
      </View>
      {team && (
        <Row
          inPanel
          title={team.name}
          detail="Current team"
          leading={<Crest url={team.crestUrl} />}
          trailing={<Icon name="chevron-forward" tone="inactive" />}
          onPress={() => open(links.team(team.id))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexWrap: "wrap" },
  fact: { flexGrow: 1, maxWidth: "100%" },
});
