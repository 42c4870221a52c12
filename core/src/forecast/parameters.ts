// One set for every league, explained in docs/forecast.md. Ratings are in
// logarithms of goals, and a spread is a standard deviation.

export const STRENGTH = {
  founderSpread: 0.21,
  newcomerSpread: 0.13,
  yearlyDrift: 0.06,
};
export const FORM = { spread: 0.08, halfLifeDays: 50 };
export const TEMPO = { spread: 0.11, halfLifeDays: 400 };

export const SCORING = { mean: 0.27, spread: 0.1, yearlyDrift: 0.02 };
export const HOME_ADVANTAGE = { mean: 0.14, spread: 0.02, yearlyDrift: 0.013 };
export const STANDARD = { mean: 0, spread: 0.25, yearlyDrift: 0.02 };

export const NEWCOMER = {
  strength: -0.16,
  judgedAfterResults: 30,
  learningRate: 0.1,
};
export const ABSENCE = {
  playingDays: 180,
  longestBreakDays: 14,
  strengthKept: 0.3,
};
export const DIVISION = { longestTenure: 20 };
export const GOALS = { mostCounted: 7, lowScoreShift: 0.07 };

export const FEWEST_RESULTS = 5;
