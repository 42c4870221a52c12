export interface Colors {
  /** The main colour, as #rrggbb. */
  color: string;
  trim: string;
}

const CLASH_DISTANCE = 110;
const ALL_WHITE: Colors = { color: "#ffffff", trim: "#ffffff" };

export function colorDistance(a: string, b: string): number {
  const channel = (hex: string, at: number) =>
    parseInt(hex.slice(at, at + 2), 16);
  return Math.hypot(...[1, 3, 5].map((at) => channel(a, at) - channel(b, at)));
}

/** What a team wears to stand out from the given colours. */
export function chooseKit({ color, trim }: Colors, avoid: string[]): Colors {
  const kits = [
    { color, trim },
    { color: trim, trim: color },
  ];
  const standsOut = (kit: Colors) =>
    avoid.every((other) => colorDistance(kit.color, other) > CLASH_DISTANCE);
  return kits.find(standsOut) ?? ALL_WHITE;
}
