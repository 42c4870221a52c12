import type {
  Forecast,
  GivenForecast,
  WithheldForecast,
} from "@centrespot/core/records/forecast";
import type { TeamRef } from "@centrespot/core/records/team";
import { percentage } from "@centrespot/core/rules/rates";
import { ChanceRing } from "components/Charts/ChanceRing";
import { FigureRow } from "components/FigureRow";
import { Message } from "components/Message";
import { Panel } from "components/Panel";
import { Text } from "components/Text";
import { View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import type { Pair } from "utils/pair";
import { counted } from "utils/words";

const REASONS: Record<WithheldForecast["reason"], string> = {
  unconnected:
    "No results connect these two teams, so we can't weigh one against the other.",
  too_few_results: "There are too few results to judge these two teams yet.",
};

function describeRecord(record: GivenForecast["record"]): string {
  if (!record)
    return "This league has too few past matches to show how the forecast has done.";
  const { favouriteWon, matches, leagueName } = record;
  const tried = counted(
    matches,
    `past ${leagueName} match`,
    `past ${leagueName} matches`,
  );
  return `Our favourite won ${percentage(favouriteWon, matches)}% of ${tried}, each forecast from earlier days only.`;
}

export function ForecastPanel({
  teams,
  forecast,
}: {
  teams: Pair<TeamRef>;
  forecast: Forecast;
}) {
  const surfaces = useSurfaces();
  if (!forecast.available) {
    return (
      <Message
        icon="analytics-outline"
        title="No forecast"
        hint={REASONS[forecast.reason]}
      />
    );
  }

  const { chances, scores, record } = forecast;
  return (
    <Panel>
      <View style={[layout.padded, layout.stack]}>
        <Text size={14} tone="secondary" align="center">
          With {teams.left.name} at home
        </Text>
        <ChanceRing teams={teams} chances={chances} />
        <FigureRow
          figures={[
            { value: `${chances.home}%`, caption: `${teams.left.name} win` },
            { value: `${chances.draw}%`, caption: "Draw" },
            { value: `${chances.away}%`, caption: `${teams.right.name} win` },
          ]}
        />
      </View>
      <View style={[layout.padded, surfaces.ruleAbove]}>
        <Text size={14} tone="secondary" align="center">
          Likeliest scores
        </Text>
        <FigureRow
          figures={scores.map(({ home, away, chance }) => ({
            value: `${home}–${away}`,
            caption: `${chance}% chance`,
          }))}
        />
      </View>
      <View style={[layout.padded, surfaces.ruleAbove]}>
        <Text size={14} tone="secondary" align="center">
          {describeRecord(record)}
        </Text>
      </View>
    </Panel>
  );
}
