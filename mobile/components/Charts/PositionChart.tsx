import type { TeamStats } from "@centrespot/core/records/teamStats";
import { Panel } from "components/Panel";
import { Text } from "components/Text";
import { FONTS } from "constants/fonts";
import { SPACE } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import { useColumn } from "hooks/useColumn";
import { View } from "react-native";
import Svg, {
  Circle,
  G,
  Line,
  Polyline,
  Text as SvgText,
} from "react-native-svg";
import { layout } from "styles/layout";
import { chartColors } from "utils/colors";
import { mapPair, SIDES, type Pair } from "utils/pair";
import { axisTicks, describeCourse, placesOf } from "utils/positions";
import { dotted } from "utils/words";

const HEIGHT = 200;
const MARGIN = { top: 8, right: 8, bottom: 28, left: 24 };
const DASHES: Pair<string | undefined> = { left: "6 4", right: undefined };

export function PositionChart({ stats }: { stats: Pair<TeamStats> }) {
  const palette = usePalette();
  const width = useColumn().width - 2 * (SPACE.gap + 1);
  const colors = chartColors(
    mapPair(stats, ({ team }) => team),
    palette,
  );
  const strokes = mapPair(colors, (stroke, side) => ({
    stroke,
    strokeWidth: 2.5,
    strokeDasharray: DASHES[side],
  }));
  const places = mapPair(stats, placesOf);

  const everyPlace = [...places.left, ...places.right];
  const lastMatchday = Math.max(
    2,
    ...everyPlace.map(({ matchday }) => matchday),
  );
  const lowest = Math.max(4, ...everyPlace.map(({ position }) => position));
  const x = (matchday: number) =>
    MARGIN.left +
    ((matchday - 1) / (lastMatchday - 1)) *
      (width - MARGIN.left - MARGIN.right);
  const y = (position: number) =>
    MARGIN.top +
    ((position - 1) / (lowest - 1)) * (HEIGHT - MARGIN.top - MARGIN.bottom);

  return (
    <Panel
      accessible
      role="img"
      aria-label={SIDES.map((side) => describeCourse(stats[side])).join(" ")}
      style={layout.padded}
    >
      <Svg width={width} height={HEIGHT}>
        <G fontFamily={FONTS.regular} fontSize={12} fill={palette.secondary}>
          {axisTicks(lowest).map((position) => (
            <G key={position}>
              <Line
                x1={x(1)}
                x2={x(lastMatchday)}
                y1={y(position)}
                y2={y(position)}
                stroke={palette.rule}
                strokeWidth={0.5}
              />
              <SvgText x={MARGIN.left - 8} y={y(position) + 4} textAnchor="end">
                {position}
              </SvgText>
            </G>
          ))}
          {axisTicks(lastMatchday).map((matchday) => (
            <SvgText
              key={matchday}
              x={x(matchday)}
              y={HEIGHT - 10}
              textAnchor="middle"
            >
              {matchday}
            </SvgText>
          ))}
        </G>
        {SIDES.map((side) => (
          <G key={side}>
            <Polyline
              points={places[side]
                .map(
                  ({ matchday, position }) => `${x(matchday)},${y(position)}`,
                )
                .join(" ")}
              fill="none"
              strokeLinejoin="round"
              {...strokes[side]}
            />
            {places[side].slice(-1).map(({ matchday, position }) => (
              <Circle
                key={matchday}
                cx={x(matchday)}
                cy={y(position)}
                r={4.5}
                fill={colors[side]}
              />
            ))}
          </G>
        ))}
      </Svg>
      {SIDES.map((side) => (
        <View key={side} style={layout.row}>
          <Svg width={26} height={4}>
            <Line x1={0} x2={26} y1={2} y2={2} {...strokes[side]} />
          </Svg>
          <Text size={14} style={layout.fill}>
            {dotted(stats[side].team.name, stats[side].season?.label)}
          </Text>
        </View>
      ))}
    </Panel>
  );
}
