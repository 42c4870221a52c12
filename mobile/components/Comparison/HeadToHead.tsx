import type { MatchInSeason } from "@centrespot/core/records/match";
import type { TeamRef } from "@centrespot/core/records/team";
import { tallyMeetings } from "@centrespot/core/rules/headToHead";
import { hasResult } from "@centrespot/core/rules/result";
import { Bar, BAR_THICKNESS } from "components/Charts/Bar";
import { FigureRow } from "components/FigureRow";
import { Icon } from "components/Icon";
import { Message } from "components/Message";
import { Panel } from "components/Panel";
import { Row } from "components/Row";
import { usePalette } from "contexts/SchemeContext";
import { useState } from "react";
import { View } from "react-native";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { chartColors } from "utils/colors";
import type { Pair } from "utils/pair";
import { Meeting } from "./Meeting";

const SHOWN_AT_FIRST = 5;

interface Props {
  teams: Pair<TeamRef>;
  meetings: readonly MatchInSeason[];
}

export function HeadToHead({ teams, meetings }: Props) {
  const styles = useStyles();
  const colors = chartColors(teams, usePalette());
  const [expanded, setExpanded] = useState(false);

  const results = meetings.filter(hasResult);
  if (results.length === 0) {
    return (
      <Message
        icon="stats-chart-outline"
        title="No meetings"
        hint="We have no result between these two teams."
      />
    );
  }

  const { W, D, L } = tallyMeetings(teams.left.id, results);
  const shown = expanded ? results : results.slice(0, SHOWN_AT_FIRST);
  return (
    <Panel>
      <View style={[layout.padded, layout.stack]}>
        <FigureRow
          figures={[
            { value: W, caption: `${teams.left.name} wins` },
            { value: D, caption: "Drawn" },
            { value: L, caption: `${teams.right.name} wins` },
          ]}
        />
        <View style={styles.shares}>
          <Bar side="left" color={colors.left} share={W / results.length} />
          {D > 0 && <View style={styles.drawn} />}
          <Bar side="right" color={colors.right} share={L / results.length} />
        </View>
      </View>
      {shown.map((match) => (
        <Meeting key={match.id} match={match} />
      ))}
      {shown.length < results.length && (
        <Row
          inPanel
          title={`Show all ${results.length} meetings`}
          trailing={<Icon name="chevron-down" tone="inactive" />}
          onPress={() => setExpanded(true)}
        />
      )}
    </Panel>
  );
}

const useStyles = themed((palette) => ({
  shares: { flexDirection: "row" },
  drawn: {
    flex: 1,
    marginHorizontal: 2,
    height: BAR_THICKNESS,
    borderRadius: BAR_THICKNESS / 2,
    backgroundColor: palette.rule,
  },
}));
