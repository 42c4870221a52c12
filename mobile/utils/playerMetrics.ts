import type { PlayerFigures } from "@centrespot/core/records/player";
import { perNinety } from "@centrespot/core/rules/rates";
import { measurePair, type Measure, type Metric } from "./metrics";
import type { Pair } from "./pair";

export type Basis = "totals" | "perNinety";

type PlayerMeasure = Measure<PlayerFigures | undefined>;

export const PLAYER_MEASURES: PlayerMeasure[] = [
  { label: "Appearances", read: (season) => season?.appearances ?? null },
  { label: "Goals", read: (season) => season?.goals ?? null, better: "more" },
  {
    label: "Assists",
    read: (season) => season?.assists ?? null,
    better: "more",
  },
  { label: "Minutes", read: (season) => season?.minutes ?? null },
  {
    label: "Yellow cards",
    read: (season) => season?.yellow ?? null,
    better: "fewer",
  },
  {
    label: "Red cards",
    read: (season) => season?.red ?? null,
    better: "fewer",
  },
];

function asRate(measure: PlayerMeasure): PlayerMeasure {
  return {
    label: `${measure.label} per 90`,
    better: measure.better,
    format: (value) => value.toFixed(2),
    read(season) {
      const total = measure.read(season);
      return total !== null && season?.minutes
        ? perNinety(total, season.minutes)
        : null;
    },
  };
}

/** Appearances and minutes stay totals: they show how much a rate rests on. */
export function playerMetrics(
  seasons: Pair<PlayerFigures | undefined>,
  basis: Basis,
): Metric[] {
  return PLAYER_MEASURES.map((measure) =>
    measurePair(
      seasons,
      basis === "perNinety" && measure.better ? asRate(measure) : measure,
    ),
  );
}
