import type { GivenForecast } from "@centrespot/core/records/forecast";
import type { TeamRef } from "@centrespot/core/records/team";
import { Crest } from "components/Crest";
import { usePalette } from "contexts/SchemeContext";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { layout } from "styles/layout";
import { chartColors } from "utils/colors";
import type { Pair } from "utils/pair";
import { useHatch } from "./useHatch";

const SIZE = 184;
const THICKNESS = 18;
const RING_RADIUS = (SIZE - THICKNESS) / 2;
const GAP_PERCENT = 0.4;

/** Percentages run anticlockwise from the top, which puts the home side on the left. */
function pointAt(percent: number): string {
  const angle = (percent / 100) * 2 * Math.PI;
  return `${SIZE / 2 - RING_RADIUS * Math.sin(angle)} ${SIZE / 2 - RING_RADIUS * Math.cos(angle)}`;
}

function Arc({
  from,
  percent,
  paint,
}: {
  from: number;
  percent: number;
  paint: string;
}) {
  if (percent === 0) return null;
  const [start, end] = [from + GAP_PERCENT, from + percent - GAP_PERCENT];
  const theLongWay = end - start > 50 ? 1 : 0;
  return (
    <Path
      d={`M${pointAt(start)} A${RING_RADIUS} ${RING_RADIUS} 0 ${theLongWay} 0 ${pointAt(end)}`}
      stroke={paint}
      strokeWidth={THICKNESS}
      fill="none"
    />
  );
}

interface Props {
  teams: Pair<TeamRef>;
  chances: GivenForecast["chances"];
}

export function ChanceRing({ teams, chances: { home, draw, away } }: Props) {
  const palette = usePalette();
  const colors = chartColors(teams, palette);
  const hatch = useHatch(colors.left);
  return (
    <View aria-hidden style={[layout.columns, layout.centred, styles.ring]}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {hatch.definition}
        <Arc from={0} percent={home} paint={hatch.paint} />
        <Arc from={home} percent={draw} paint={palette.rule} />
        <Arc from={home + draw} percent={away} paint={colors.right} />
      </Svg>
      <Crest url={teams.left.crestUrl} size={48} />
      <Crest url={teams.right.crestUrl} size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", width: SIZE, height: SIZE },
});
