import type { TeamStats } from "@centrespot/core/records/teamStats";
import { Picker } from "components/Picker";
import { View } from "react-native";
import { layout } from "styles/layout";
import { UNKNOWN } from "utils/metrics";
import { SIDES, type Pair, type Side } from "utils/pair";
import { ordinal, seasonName } from "utils/words";

interface Props {
  current: Pair<TeamStats>;
  shown: Pair<TeamStats> | undefined;
  seasonIds: Pair<string | undefined>;
  /** Gets no id for the team's current season. */
  onChoose: (side: Side, seasonId: string | undefined) => void;
}

function standing(stats: TeamStats | undefined): string {
  if (!stats) return UNKNOWN;
  return stats.position === null
    ? "No league position"
    : `${ordinal(stats.position)} of ${stats.tableSize}`;
}

export function SeasonPickers({ current, shown, seasonIds, onChoose }: Props) {
  return (
    <View style={layout.columns}>
      {SIDES.map((side) => (
        <Picker
          key={side}
          label={`${current[side].team.name} season`}
          options={current[side].seasons.map((season) => ({
            value: season.id === current[side].seasonId ? undefined : season.id,
            label: seasonName(season),
          }))}
          value={
            seasonIds[side] === current[side].seasonId
              ? undefined
              : seasonIds[side]
          }
          detail={standing(shown?.[side])}
          emptyText="No season yet"
          onChange={(seasonId) => onChoose(side, seasonId)}
        />
      ))}
    </View>
  );
}
