import type { Team } from "@centrespot/core/records/team";
import { Button } from "components/Button";
import { ProfileName } from "components/ProfileName";
import { Text } from "components/Text";
import { useRuntime } from "contexts/RuntimeContext";
import { router } from "expo-router";
import { useFollow } from "hooks/Teams/useFollow";
import { View } from "react-native";
import { layout } from "styles/layout";
import { links } from "utils/links";
import { dotted } from "utils/words";
import { TeamDisc } from "./TeamDisc";

export function TeamProfile({
  team,
  linkedId,
}: {
  team: Team;
  linkedId: string;
}) {
  const { slots } = useRuntime();
  const { following, toggle } = useFollow(team, linkedId);

  function compare() {
    slots.setState({ left: team, right: null });
    router.dismissTo(links.versus);
  }

  return (
    <View style={layout.stack}>
      <View style={layout.centred}>
        <TeamDisc team={team} size={112} />
        <ProfileName name={team.name} />
        <Text size={14} tone="secondary" align="center">
          {dotted(team.country, team.leagueName)}
        </Text>
      </View>
      <View style={layout.columns}>
        <Button
          title={following ? "Following" : "Follow"}
          icon={following ? "star" : "star-outline"}
          kind="outlined"
          onPress={toggle}
          style={layout.fill}
        />
        <Button
          title="Compare"
          icon="stats-chart-outline"
          onPress={compare}
          style={layout.fill}
        />
      </View>
    </View>
  );
}
