import type { TeamStats } from "@centrespot/core/records/teamStats";
import { Crest } from "components/Crest";
import { Footnote } from "components/Footnote";
import { Panel } from "components/Panel";
import { Section } from "components/Section";
import { FormMarks } from "components/Teams/FormMarks";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { SPACE } from "constants/theme";
import { useColumn } from "hooks/useColumn";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { links, open } from "utils/links";
import { SIDES, type Pair } from "utils/pair";

export function LastFive({ stats }: { stats: Pair<TeamStats> }) {
  const surfaces = useSurfaces();
  const { narrow } = useColumn();
  return (
    <Section title="Last five">
      <Panel>
        {SIDES.map((side) => {
          const { team, formMatches } = stats[side];
          return (
            <View
              key={side}
              role="group"
              aria-label={`${team.name} form`}
              style={[styles.line, side === "right" && surfaces.ruleAbove]}
            >
              <Touchable
                label={`${team.name}, ${team.shortName}`}
                onPress={() => open(links.team(team.id))}
                style={[layout.row, layout.fill]}
              >
                {!narrow && <Crest url={team.crestUrl} />}
                <Text
                  weight="medium"
                  numberOfLines={1}
                  fitted
                  style={layout.shrink}
                >
                  {team.shortName}
                </Text>
              </Touchable>
              <FormMarks matches={formMatches} />
            </View>
          );
        })}
      </Panel>
      <Footnote>Newest on the right. Tap a result to see the match.</Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    padding: 6,
    paddingLeft: SPACE.gap,
  },
});
