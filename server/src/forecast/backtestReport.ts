import { meanScore, recordOf } from "@centrespot/core/forecast/accuracy";
import { percentage } from "@centrespot/core/rules/rates";
import Papa from "papaparse";
import { FORMULA_START } from "../import/check/cells/cell";
import type { Backtest } from "./backtest";
import { isoDateOf } from "./days";

const VERDICT_LETTERS = { home: "H", draw: "D", away: "A" };

export function describeBacktest(backtest: Backtest): string {
  const { leagueName, seasonLabels, forecasts } = backtest;
  const { matches, favouriteWon } = recordOf(forecasts);
  return [
    `${leagueName}: ${seasonLabels.join(", ")}`,
    `Matches: ${forecasts.length}`,
    `Ranked probability score: ${meanScore(forecasts).toFixed(5)} (lower is better)`,
    `The favourite won ${favouriteWon} of the ${matches} that the app would have forecast (${percentage(favouriteWon, matches)}%).`,
  ].join("\n");
}

export function backtestCsv({ forecasts, teamNames }: Backtest): string {
  const rows = forecasts.map(({ result, chances, verdict }) => ({
    date: isoDateOf(result.day),
    home: teamNames.get(result.homeTeamId),
    away: teamNames.get(result.awayTeamId),
    p_home: chances.home,
    p_draw: chances.draw,
    p_away: chances.away,
    result: VERDICT_LETTERS[verdict],
  }));
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: "\n" })}\n`;
}
