// One set for every league, explained in docs/forecast.md. Ratings are in
// logarithms of goals, and a spread is a standard deviation.

export const STRENGTH = {
  founderSpread: 0.21,
  newcomerSpread: 0.14,
  yearlyDrift: 0.04,
};
export const CLOSE_SEASON = { days: 60, spread: 0.05 };
export const FORM = { spread: 0.07, halfLifeDays: 60 };
export const TEMPO = { spread: 0.11, halfLifeDays: 300 };

export const SCORING = { mean: 0.25, spread: 0.1, yearlyDrift: 0.01 };
export const HOME_ADVANTAGE = { mean: 0.14, spread: 0.02, yearlyDrift: 0.013 };
export const STANDARD = { mean: 0, spread: 0.25, yearlyDrift: 0.02 };

export const NEWCOMER = {
  strength: -0.12,
  judgedAfterResults: 10,
  learningRate: 0.3,
};
export const ABSENCE = {
  playingDays: 180,
  longestBreakDays: 14,
  strengthKept: 0.3,
};
export const DIVISION = { longestTenure: 25 };
export const GOALS = { mostCounted: 9, lowScoreShift: 0.09 };

export const FEWEST_RESULTS = 5;
