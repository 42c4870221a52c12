type Part = string | null | undefined | false;

/** Joins the parts that are known, for the eye. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the parts that are known, for a screen reader. */
export function spoken(...parts: Part[]): string {
  return parts.filter(Boolean).join(", ");
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${Math.abs(count) === 1 ? one : many}`;
}

export function ordinal(place: number): string {
  const teen = Math.floor(place / 10) % 10 === 1;
  const ending = teen ? undefined : ["th", "st", "nd", "rd"][place % 10];
  return `${place}${ending ?? "th"}`;
}

export function signed(value: number): string {
  return value > 0 ? `+${value}` : String(value);
}

export function seasonName(season: {
  leagueName: string;
  label: string;
}): string {
  return `${season.leagueName} ${season.label}`;
}

export type Credited = { credit: string | null } | null | undefined;

export function creditLine(sources: readonly Credited[]): string {
  const credits = dotted(...new Set(sources.map((source) => source?.credit)));
  return credits && `Source: ${credits}`;
}
