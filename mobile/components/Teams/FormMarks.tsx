import type { Outcome } from "@centrespot/core/records/figures";
import type { FormMatch } from "@centrespot/core/records/teamStats";
import { outcomeOf } from "@centrespot/core/rules/result";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { RADIUS, type Tone } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { links, open } from "utils/links";

const OUTCOMES: Record<Outcome, { verb: string; tone: Tone }> = {
  W: { verb: "Won", tone: "win" },
  D: { verb: "Drew", tone: "inactive" },
  L: { verb: "Lost", tone: "alert" },
};

export function FormMark({
  outcome,
  small,
}: {
  outcome: Outcome;
  small?: boolean;
}) {
  const backgroundColor = usePalette()[OUTCOMES[outcome].tone];
  return (
    <View
      style={[
        layout.centred,
        small ? styles.small : styles.large,
        { backgroundColor },
      ]}
    >
      <Text size={small ? 12 : 16} weight="semibold" tone="page" fitted>
        {outcome}
      </Text>
    </View>
  );
}

function describe(match: FormMatch): string {
  const { verb } = OUTCOMES[outcomeOf(match)];
  return `${verb} ${match.goalsFor}-${match.goalsAgainst} ${match.atHome ? "at home" : "away"} to ${match.opponent}`;
}

/** A team's last results, oldest first. Each opens its match. */
export function FormMarks({ matches }: { matches: readonly FormMatch[] }) {
  if (matches.length === 0) {
    return (
      <Text size={14} tone="secondary" style={layout.padded}>
        No results yet
      </Text>
    );
  }
  return (
    <View style={styles.marks}>
      {matches.map((match) => (
        <Touchable
          key={match.matchId}
          label={describe(match)}
          onPress={() => open(links.match(match.matchId))}
          style={layout.centred}
        >
          <FormMark outcome={outcomeOf(match)} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row" },
  large: { width: 34, height: 34, borderRadius: RADIUS.card },
  small: { width: 16, height: 20, borderRadius: RADIUS.badge },
});
