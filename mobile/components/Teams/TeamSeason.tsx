import type { TeamStats } from "@centrespot/core/records/teamStats";
import { FigureRow } from "components/FigureRow";
import { Icon } from "components/Icon";
import { Panel } from "components/Panel";
import { Row } from "components/Row";
import { View } from "react-native";
import { layout } from "styles/layout";
import { links, open } from "utils/links";
import { UNKNOWN } from "utils/metrics";
import { ordinal, seasonName } from "utils/words";
import { AdjustmentNote } from "./AdjustmentNote";
import { FormMarks } from "./FormMarks";

export function TeamSeason({ stats }: { stats: TeamStats }) {
  const { season, position } = stats;
  if (!season) return null;
  return (
    <View style={layout.stack}>
      <Panel>
        <View style={[layout.padded, layout.stack]}>
          <FigureRow
            figures={[
              {
                caption: "Position",
                value: position === null ? UNKNOWN : ordinal(position),
              },
              { caption: "Played", value: stats.played },
              { caption: "Points", value: stats.points },
            ]}
          />
          <View style={layout.centred}>
            <FormMarks matches={stats.formMatches} />
          </View>
        </View>
        <Row
          inPanel
          title={seasonName(season)}
          trailing={<Icon name="chevron-forward" tone="inactive" />}
          onPress={() => open(links.season(season.id))}
        />
      </Panel>
      <AdjustmentNote team={stats.team} points={stats.adjustment} />
    </View>
  );
}
