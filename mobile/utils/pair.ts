export const SIDES = ["left", "right"] as const;

export type Side = (typeof SIDES)[number];
export type Pair<Value> = Record<Side, Value>;

export function mapPair<From, To>(
  pair: Pair<From>,
  convert: (value: From, side: Side) => To,
): Pair<To> {
  return {
    left: convert(pair.left, "left"),
    right: convert(pair.right, "right"),
  };
}

export const SIDE_NAMES: Pair<string> = { left: "Left", right: "Right" };
