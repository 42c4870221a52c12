import type { Figures } from "../records/figures";

// Scaling before dividing keeps a half exact: 61 / 40 alone is 1.52499….
function roundedRatio(part: number, whole: number, decimals: number): number {
  if (whole === 0) return 0;
  const scale = 10 ** decimals;
  return Math.round((part * scale) / whole) / scale;
}

export function pointsPerGame({
  points,
  played,
}: Pick<Figures, "points" | "played">): number {
  return roundedRatio(points, played, 2);
}

export function percentage(part: number, whole: number): number {
  return roundedRatio(part * 100, whole, 0);
}

export function perNinety(total: number, minutes: number): number {
  return roundedRatio(total * 90, minutes, 2);
}
