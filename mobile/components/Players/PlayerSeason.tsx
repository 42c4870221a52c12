import type { PlayerSeasonStat } from "@centrespot/core/records/player";
import { FigureRow } from "components/FigureRow";
import { Panel } from "components/Panel";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { links, open } from "utils/links";
import { UNKNOWN } from "utils/metrics";
import { PLAYER_MEASURES } from "utils/playerMetrics";
import { seasonName, spoken } from "utils/words";

export function PlayerSeason({ stat }: { stat: PlayerSeasonStat }) {
  const surfaces = useSurfaces();
  const season = seasonName(stat.season);
  const figures = PLAYER_MEASURES.map(({ label, read }) => ({
    caption: label,
    value: read(stat) ?? UNKNOWN,
  }));
  return (
    <Panel>
      <Touchable
        label={spoken(season, stat.team?.name)}
        onPress={() => open(links.season(stat.seasonId))}
        style={[layout.row, layout.padded, surfaces.ruleBelow]}
      >
        <Text weight="medium" style={layout.shrink}>
          {season}
        </Text>
        <Text
          size={14}
          tone="secondary"
          align="right"
          style={[layout.shrink, layout.grow]}
        >
          {stat.team?.name}
        </Text>
      </Touchable>
      <View style={[layout.padded, layout.stack]}>
        <FigureRow figures={figures.slice(0, 3)} />
        <FigureRow figures={figures.slice(3)} />
      </View>
    </Panel>
  );
}
