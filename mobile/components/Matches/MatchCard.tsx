import type { Match } from "@centrespot/core/records/match";
import { goalsOf, hasResult, outcomeOf } from "@centrespot/core/rules/result";
import { Badge } from "components/Badge";
import { Crest } from "components/Crest";
import { Footnote } from "components/Footnote";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { SPACE } from "constants/theme";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { themed } from "styles/themed";
import { links, open } from "utils/links";
import {
  cardLines,
  describeMatch,
  showsScore,
  statusBadge,
} from "utils/matchWords";

interface Props {
  match: Match;
  /** Where the match belongs, when the list around it does not say. */
  caption?: string;
  /** By default a match with a score opens its report, and one without compares its teams. */
  opens?: "match" | "comparison";
}

export function MatchCard({ match, caption, opens }: Props) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const badge = statusBadge(match);
  const { when, footing } = cardLines(match, caption);
  const opensMatch = opens ? opens === "match" : showsScore(match);
  const link = opensMatch
    ? links.match(match.id)
    : links.comparison(match.homeTeamId, match.awayTeamId);

  return (
    <Touchable
      label={describeMatch(match, { when, footing })}
      onPress={() => open(link)}
      style={[surfaces.card, styles.card]}
    >
      <View style={layout.columns}>
        <View style={styles.teams}>
          <TeamLine match={match} side="home" />
          <TeamLine match={match} side="away" />
        </View>
        <View style={[layout.centred, styles.when]}>
          {badge ? (
            <Badge text={badge} tone="alert" />
          ) : (
            <Text size={12} weight="medium" align="center">
              {when}
            </Text>
          )}
          {!!footing && (
            <Text size={12} tone="secondary" align="center">
              {footing}
            </Text>
          )}
        </View>
      </View>
      {!!match.note && <Footnote>{match.note}</Footnote>}
    </Touchable>
  );
}

function TeamLine({ match, side }: { match: Match; side: "home" | "away" }) {
  const team = match[`${side}Team`];
  const lost = hasResult(match) && outcomeOf(goalsOf(team.id, match)) === "L";
  const tone = lost ? "inactive" : "ink";
  return (
    <View style={layout.row}>
      <Crest url={team.crestUrl} size={24} />
      <Text tone={tone} numberOfLines={2} style={layout.fill}>
        {team.name}
      </Text>
      {showsScore(match) && (
        <Text size={18} weight="bold" tone={tone}>
          {match[`${side}Score`]}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: { gap: SPACE.inner, padding: SPACE.gap, paddingRight: SPACE.tight },
  teams: { flex: 1, gap: 6 },
  when: {
    width: "34%",
    maxWidth: 160,
    gap: 2,
    paddingLeft: SPACE.tight,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: palette.rule,
  },
}));
