import type { Figures } from "@centrespot/core/records/figures";
import { percentage, pointsPerGame } from "@centrespot/core/rules/rates";
import { measurePair, type Measure, type Metric } from "./metrics";
import type { Pair } from "./pair";

const MEASURES: Measure<Figures>[] = [
  { label: "Matches", read: (team) => team.played },
  { label: "Wins", read: (team) => team.won, better: "more" },
  { label: "Draws", read: (team) => team.drawn },
  { label: "Losses", read: (team) => team.lost, better: "fewer" },
  { label: "Goals for", read: (team) => team.goalsFor, better: "more" },
  {
    label: "Goals against",
    read: (team) => team.goalsAgainst,
    better: "fewer",
  },
  {
    label: "Points per game",
    read: pointsPerGame,
    better: "more",
    format: (value, team) => (team.played === 0 ? "0" : value.toFixed(2)),
  },
  {
    label: "Win %",
    read: (team) => percentage(team.won, team.played),
    better: "more",
    format: (value) => `${value}%`,
  },
];

export function teamMetrics(teams: Pair<Figures>): Metric[] {
  return MEASURES.map((measure) => measurePair(teams, measure));
}
