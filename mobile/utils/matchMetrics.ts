import type { MatchStat, StatKey } from "@centrespot/core/records/matchDetail";
import { measurePair, type Measure, type Metric } from "./metrics";

const MEASURES: Record<StatKey, Omit<Measure<number>, "read">> = {
  possession: {
    label: "Possession",
    better: "more",
    format: (value) => `${value}%`,
  },
  shots: { label: "Shots", better: "more" },
  shots_on_target: { label: "Shots on target", better: "more" },
  corners: { label: "Corners", better: "more" },
  fouls: { label: "Fouls", better: "fewer" },
};

/** A statistic that a newer service adds is left out. */
export function matchMetrics(stats: readonly MatchStat[]): Metric[] {
  return stats
    .filter(({ key }) => key in MEASURES)
    .map(({ key, home, away }) =>
      measurePair(
        { left: home, right: away },
        { ...MEASURES[key], read: Number },
      ),
    );
}
