import { Icon } from "components/Icon";
import { IconButton } from "components/IconButton";
import { TeamDisc } from "components/Teams/TeamDisc";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { RADIUS, SPACE } from "constants/theme";
import { View } from "react-native";
import type { PickedTeam } from "services/slots";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { links, open } from "utils/links";
import { SIDE_NAMES, type Side } from "utils/pair";

const DISC = 80;

interface Props {
  side: Side;
  team: PickedTeam | null;
  onFind: (side: Side) => void;
  onClear: (side: Side) => void;
}

export function Slot({ side, team, onFind, onClear }: Props) {
  const styles = useStyles();
  return (
    <View style={layout.fill}>
      <Touchable
        label={
          team
            ? `${SIDE_NAMES[side]}: ${team.name}, ${team.country}`
            : `Pick a team, ${SIDE_NAMES[side]}`
        }
        onPress={() => (team ? open(links.team(team.id)) : onFind(side))}
        style={styles.slot}
      >
        {team ? (
          <TeamDisc team={team} size={DISC} />
        ) : (
          <View style={[layout.centred, styles.vacant]}>
            <Icon name="add" size={32} tone="inactive" />
          </View>
        )}
        <Text weight="medium" align="center" fitted style={styles.name}>
          {team?.name ?? "Pick a team"}
        </Text>
        <Text size={12} tone="secondary" align="center">
          {team?.country ?? SIDE_NAMES[side]}
        </Text>
      </Touchable>
      {team && (
        <View style={[styles.clear, { [side]: -SPACE.tight }]}>
          <IconButton
            icon="close"
            size={18}
            tone="inactive"
            label={`Empty the ${side} slot`}
            onPress={() => onClear(side)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  slot: {
    alignItems: "center",
    paddingTop: 20,
    paddingHorizontal: SPACE.tight,
  },
  vacant: {
    width: DISC,
    height: DISC,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
  name: { marginTop: SPACE.inner },
  clear: { position: "absolute", top: -SPACE.tight },
}));
