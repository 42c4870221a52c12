import { TeamDisc } from "components/Teams/TeamDisc";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { SPACE } from "constants/theme";
import { ScrollView, StyleSheet } from "react-native";
import type { PickedTeam } from "services/slots";
import { layout } from "styles/layout";

interface Props {
  teams: readonly PickedTeam[];
  onPick: (team: PickedTeam) => void;
}

export function FollowedTeams({ teams, onPick }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.columns}
    >
      {teams.map((team) => (
        <Touchable
          key={team.id}
          label={`Pick ${team.name}, ${team.shortName}`}
          onPress={() => onPick(team)}
          style={styles.team}
        >
          <TeamDisc team={team} size={56} />
          <Text size={12} weight="medium" numberOfLines={1} fitted>
            {team.shortName}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  team: { alignItems: "center", gap: SPACE.tight, maxWidth: 72 },
});
