import type { Figures } from "@centrespot/core/records/figures";
import type { PlayerFigures } from "@centrespot/core/records/player";

const REFERENCE_YEAR = 2000;
const MINUTES_FOR = { appearance: 70, goal: 180, assist: 90 };

// Each year counts double the one before, so an order holds as time passes and never needs redoing.
const weightOf = (year: number) => 2 ** (year - REFERENCE_YEAR);

/** What one season adds to a club's place in search results and featured matches. */
export function teamProminence(
  { played, points }: Figures,
  year: number,
): number {
  return (1 + played + points) * weightOf(year);
}

export function playerProminence(figures: PlayerFigures, year: number): number {
  const minutes =
    figures.minutes ?? (figures.appearances ?? 0) * MINUTES_FOR.appearance;
  const bonus =
    (figures.goals ?? 0) * MINUTES_FOR.goal +
    (figures.assists ?? 0) * MINUTES_FOR.assist;
  return (1 + minutes + bonus) * weightOf(year);
}
