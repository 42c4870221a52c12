// How the service's records should read on screen, worked out with none of the app's code.
import type { Figures } from "@centrespot/core/records/figures";
import type { Match } from "@centrespot/core/records/match";
import type { StandingRow } from "@centrespot/core/records/standing";

const ENDINGS = { one: "st", two: "nd", few: "rd", other: "th" };
const ordinals = new Intl.PluralRules("en", { type: "ordinal" });

export const ordinal = (place: number) =>
  `${place}${ENDINGS[ordinals.select(place)]}`;

/** A quotient to two decimals, with halves rounded up. */
export const ratio = (dividend: number, divisor: number) =>
  (Math.round((100 * dividend) / divisor) / 100).toFixed(2);

export function chartLines(left: Figures, right: Figures) {
  const line = (label: string, read: (team: Figures) => unknown) =>
    `${read(left)} ${label} ${read(right)}`;
  return [
    line("Matches", (team) => team.played),
    line("Wins", (team) => team.won),
    line("Draws", (team) => team.drawn),
    line("Losses", (team) => team.lost),
    line("Goals for", (team) => team.goalsFor),
    line("Goals against", (team) => team.goalsAgainst),
    line("Points per game", (team) => ratio(team.points, team.played)),
    line("Win %", (team) => `${Math.round((100 * team.won) / team.played)}%`),
  ];
}

export const goalDifference = (row: Figures) => row.goalsFor - row.goalsAgainst;

function rowLine(row: StandingRow, middle: unknown[]) {
  const name = row.adjustment === 0 ? row.team.name : `${row.team.name} *`;
  const difference = goalDifference(row).toLocaleString("en", {
    signDisplay: "exceptZero",
  });
  return [row.position, name, ...middle, difference, row.points].join(" ");
}

export const tableLine = (row: StandingRow) =>
  rowLine(row, [row.played, row.won, row.drawn, row.lost]);

export const formTableLine = (row: StandingRow) => rowLine(row, row.form);

export const startingWith = (text: string) =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`);

/** The name of a match's card. */
export function matchName({ homeTeam, awayTeam, homeScore, awayScore }: Match) {
  const side = ({ name }, score) =>
    score === null ? name : `${name} ${score}`;
  return startingWith(
    `${side(homeTeam, homeScore)}, ${side(awayTeam, awayScore)},`,
  );
}
