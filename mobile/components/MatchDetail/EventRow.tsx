import type {
  EventType,
  MatchEvent,
} from "@centrespot/core/records/matchDetail";
import type { TeamRef } from "@centrespot/core/records/team";
import { Badge } from "components/Badge";
import { Crest } from "components/Crest";
import { Icon, type IconName } from "components/Icon";
import { Row } from "components/Row";
import { Text } from "components/Text";
import type { Tone } from "constants/theme";
import { StyleSheet, View } from "react-native";
import { openerOfPlayer } from "utils/links";
import { dotted, spoken } from "utils/words";

const KINDS: Record<EventType, { name: string; icon: IconName; tone: Tone }> = {
  goal: { name: "Goal", icon: "football", tone: "ink" },
  penalty: { name: "Penalty", icon: "football", tone: "ink" },
  own_goal: { name: "Own goal", icon: "football", tone: "alert" },
  yellow: { name: "Yellow card", icon: "square", tone: "booking" },
  red: { name: "Red card", icon: "square", tone: "alert" },
  sub: { name: "Substitution", icon: "swap-vertical", tone: "win" },
};

export function EventRow({
  event,
  team,
}: {
  event: MatchEvent;
  team: TeamRef;
}) {
  // A newer service may know kinds of event that this app does not.
  if (!(event.type in KINDS)) return null;

  const { name, icon, tone } = KINDS[event.type];
  const minute = event.extra ? `${event.minute}+${event.extra}` : event.minute;
  const related = event.relatedPlayerName;
  const detail = dotted(
    name,
    related &&
      (event.type === "sub" ? `On for ${related}` : `Assist: ${related}`),
  );

  return (
    <Row
      inPanel
      title={event.playerName}
      detail={detail}
      label={spoken(
        `Minute ${minute}`,
        event.playerName,
        detail,
        event.scoreAfter,
        team.shortName,
        team.name,
      )}
      onPress={openerOfPlayer(event.playerId)}
      leading={
        <View style={styles.when}>
          <Text size={14} weight="semibold" fitted style={styles.minute}>
            {minute}′
          </Text>
          <View style={icon === "square" && styles.card}>
            <Icon name={icon} tone={tone} />
          </View>
        </View>
      }
      trailing={
        <>
          {event.scoreAfter !== null && <Badge text={event.scoreAfter} />}
          <View style={styles.side}>
            {team.crestUrl !== null && <Crest url={team.crestUrl} size={20} />}
            <Text
              size={12}
              weight="medium"
              tone="secondary"
              numberOfLines={1}
              fitted
            >
              {team.shortName}
            </Text>
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  when: { flexDirection: "row", alignItems: "center" },
  minute: { minWidth: 38 },
  card: { transform: [{ scaleX: 0.72 }] },
  side: { alignItems: "center", minWidth: 26, maxWidth: 64 },
});
