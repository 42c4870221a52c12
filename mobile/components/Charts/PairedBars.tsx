import { Panel } from "components/Panel";
import { Text } from "components/Text";
import { RADIUS, SPACE, TOUCH_TARGET } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import type { ReactNode } from "react";
import { View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { themed } from "styles/themed";
import { chartColors } from "utils/colors";
import type { Metric } from "utils/metrics";
import { SIDES, type Pair, type Side } from "utils/pair";
import { spoken } from "utils/words";
import { Bar, BAR_THICKNESS } from "./Bar";

export interface Contender {
  name: string;
  color: string | null;
  emblem: ReactNode;
}

interface Props {
  contenders: Pair<Contender>;
  metrics: readonly Metric[];
  /** Sits between the two names. */
  control?: ReactNode;
}

export function PairedBars({ contenders, metrics, control }: Props) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const colors = chartColors(contenders, usePalette());

  return (
    <Panel>
      <View style={[layout.row, styles.strip]}>
        {contenders.left.emblem}
        <Name side="left" contenders={contenders} />
        {control}
        <Name side="right" contenders={contenders} />
        {contenders.right.emblem}
      </View>
      {metrics.map((metric) => (
        <View
          key={metric.label}
          accessible
          role="img"
          aria-label={describe(metric, contenders)}
          style={[surfaces.ruleAbove, styles.metric]}
        >
          <View style={styles.line}>
            <Value side="left" metric={metric} />
            <Text
              size={14}
              tone="secondary"
              align="center"
              style={layout.shrink}
            >
              {metric.label}
            </Text>
            <Value side="right" metric={metric} />
          </View>
          <View style={styles.line}>
            {SIDES.map((side) => (
              <View key={side} style={[styles[side], styles.track]}>
                <Bar
                  side={side}
                  color={colors[side]}
                  share={metric.shares[side]}
                  faded={
                    metric.betterSide !== null && metric.betterSide !== side
                  }
                />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Panel>
  );
}

function describe(
  { label, texts, betterSide }: Metric,
  contenders: Pair<Contender>,
): string {
  const values = SIDES.map((side) => `${contenders[side].name} ${texts[side]}`);
  return `${label}: ${spoken(...values, betterSide && `${contenders[betterSide].name} better`)}`;
}

function Name({
  side,
  contenders,
}: {
  side: Side;
  contenders: Pair<Contender>;
}) {
  return (
    <Text
      size={14}
      weight="medium"
      align={side}
      numberOfLines={2}
      fitted
      style={layout.fill}
    >
      {contenders[side].name}
    </Text>
  );
}

/** The better value is inverted, so that it stands out without colour. */
function Value({ side, metric }: { side: Side; metric: Metric }) {
  const styles = useStyles();
  const better = metric.betterSide === side;
  return (
    <View style={styles[side]}>
      <Text
        size={14}
        weight="semibold"
        tone={better ? "page" : "ink"}
        style={[styles.value, better && styles.better]}
      >
        {metric.texts[side]}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  strip: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.gap },
  metric: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gap,
    paddingTop: 5,
    paddingBottom: 7,
  },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.tight },
  left: { flex: 1, minWidth: "25%", alignItems: "flex-start" },
  right: { flex: 1, minWidth: "25%", alignItems: "flex-end" },
  track: {
    height: BAR_THICKNESS,
    borderRadius: BAR_THICKNESS / 2,
    backgroundColor: palette.surface,
  },
  value: {
    paddingHorizontal: 6,
    borderRadius: RADIUS.badge,
    overflow: "hidden",
  },
  better: { backgroundColor: palette.ink },
}));
