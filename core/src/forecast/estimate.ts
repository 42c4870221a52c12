import { sumBy } from "../rules/collections";

/** A normally distributed belief about one number. */
export interface Estimate {
  mean: number;
  variance: number;
}

/** Some independent estimates added up, less some others. */
export interface Sum {
  plus: Estimate[];
  minus: Estimate[];
}

const DAYS_PER_YEAR = 365;

export function estimate(mean: number, spread: number): Estimate {
  return { mean, variance: spread ** 2 };
}

/** A lasting quality, later on: the same guess, held less firmly. */
export function drifted(
  { mean, variance }: Estimate,
  days: number,
  { yearlyDrift }: { yearlyDrift: number },
): Estimate {
  const years = days / DAYS_PER_YEAR;
  return { mean, variance: variance + years * yearlyDrift ** 2 };
}

/** A passing quality, later on: nearer to what is believed of any club. */
export function faded(
  { mean, variance }: Estimate,
  days: number,
  { spread, halfLifeDays }: { spread: number; halfLifeDays: number },
): Estimate {
  const kept = 0.5 ** (days / halfLifeDays);
  return {
    mean: kept * mean,
    variance: kept ** 2 * variance + (1 - kept ** 2) * spread ** 2,
  };
}

export function meanOf({ plus, minus }: Sum): number {
  return sumBy(plus, ({ mean }) => mean) - sumBy(minus, ({ mean }) => mean);
}

/**
 * The Kalman step for a sum that sets Poisson rates. `surprise` is the count
 * seen less the count expected, and `noise` is that count's variance. The less
 * sure a part is, the more of the surprise it takes.
 */
export function correct(
  { plus, minus }: Sum,
  surprise: number,
  noise: number,
): void {
  const variance = sumBy([...plus, ...minus], (part) => part.variance);
  const move = (part: Estimate, direction: number) => {
    const gain = part.variance / (1 + noise * variance);
    part.mean += direction * gain * surprise;
    part.variance *= 1 - gain * noise;
  };
  for (const part of plus) move(part, 1);
  for (const part of minus) move(part, -1);
}
