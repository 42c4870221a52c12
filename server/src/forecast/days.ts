const MS_PER_DAY = 86_400_000;

/** The model's day number, which counts UTC days from 1970-01-01. */
export function dayOf(instant: Date): number {
  return Math.floor(instant.getTime() / MS_PER_DAY);
}

export function isoDateOf(day: number): string {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}
