import type { TeamRef } from "@centrespot/core/records/team";
import { Picture } from "components/Picture";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { RADIUS } from "constants/theme";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { kitColors, textColorOn } from "utils/colors";
import { links, open } from "utils/links";
import { SIDES, type Pair } from "utils/pair";

export const TWO_TEAM_HEADER_HEIGHT = 72;

export function TwoTeamHeader({ teams }: { teams: Pair<TeamRef> }) {
  const styles = useStyles();
  const colors = kitColors(teams);
  return (
    <View style={[layout.centred, styles.header]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 10"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Polygon points="0,0 55,0 47,10 0,10" fill={colors.left} />
        <Polygon points="54,0 100,0 100,10 46,10" fill={colors.right} />
      </Svg>
      {SIDES.map((side) => (
        <Touchable
          key={side}
          label={`${teams[side].name}, ${teams[side].shortName}, team page`}
          onPress={() => open(links.team(teams[side].id))}
          style={[layout.centred, styles.half]}
        >
          <Picture
            url={teams[side].crestUrl}
            fit="contain"
            placeholder={null}
            style={[styles.ghost, { [side]: -20 }]}
          />
          <Text
            size={28}
            weight="bold"
            numberOfLines={1}
            fitted
            style={{ color: textColorOn(colors[side]) }}
          >
            {teams[side].shortName}
          </Text>
        </Touchable>
      ))}
      <View aria-hidden style={[layout.centred, styles.versus]}>
        <Text size={14} weight="semibold" fitted>
          vs
        </Text>
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  header: {
    flexDirection: "row",
    height: TWO_TEAM_HEADER_HEIGHT,
    borderRadius: RADIUS.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
    overflow: "hidden",
  },
  half: { flex: 1, alignSelf: "stretch", paddingHorizontal: 22 },
  ghost: { position: "absolute", width: 104, height: 104, opacity: 0.25 },
  versus: {
    position: "absolute",
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.page,
  },
}));
