import type { MatchInSeason } from "@centrespot/core/records/match";
import { Crest } from "components/Crest";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { SPACE } from "constants/theme";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { links, open } from "utils/links";
import { playedOn } from "utils/matchWords";
import { dotted, spoken } from "utils/words";

/** One line of a head-to-head record, with the home side on the left. */
export function Meeting({ match }: { match: MatchInSeason }) {
  const { homeTeam, awayTeam, season } = match;
  const occasion = dotted(
    playedOn(match) ?? season.label,
    season.leagueName,
    match.stage,
    match.awarded && "Awarded",
  );
  return (
    <Touchable
      label={spoken(
        `${homeTeam.name} vs ${awayTeam.name}`,
        `${homeTeam.shortName} ${match.homeScore}-${match.awayScore} ${awayTeam.shortName}`,
        occasion,
      )}
      onPress={() => open(links.match(match.id))}
      style={[layout.row, useSurfaces().ruleAbove, styles.meeting]}
    >
      <Crest url={homeTeam.crestUrl} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text align="right" numberOfLines={1} style={layout.fill}>
            {homeTeam.shortName}
          </Text>
          <Text size={20} weight="bold" align="center" style={styles.score}>
            {match.homeScore} – {match.awayScore}
          </Text>
          <Text numberOfLines={1} style={layout.fill}>
            {awayTeam.shortName}
          </Text>
        </View>
        <Text size={12} tone="secondary" align="center">
          {occasion}
        </Text>
      </View>
      <Crest url={awayTeam.crestUrl} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meeting: { paddingHorizontal: SPACE.gap, paddingVertical: 6 },
  score: { minWidth: 56 },
});
