import { distance, type Point } from "./camera";
import type { Setting } from "./stadium";

/** A player takes the ball at `from`, runs with it, and kicks it at `to`. */
interface Touch {
  from: Point;
  to: Point;
  /** How high his kick rises, in metres. */
  loft: number;
}

/** A run of passes that ends in a goal. Each is one of the sample's clips. */
export interface Move extends Setting {
  name: string;
  passes: Touch[];
  shot: Touch;
  /** Where the ball meets the net. */
  target: Point;
}

export interface TimedTouch extends Touch {
  receivedAt: number;
  kickedAt: number;
  destination: Point;
  arrivesAt: number;
}

const RED = { color: "#d71920", trim: "#ffffff" };
const BLUE = { color: "#1553b5", trim: "#ffffff" };
const YELLOW = { color: "#fdd500", trim: "#161616" };
const WHITE = { color: "#ffffff", trim: "#14306b" };

export const CROSS: Move = {
  name: "cross",
  attackers: RED,
  defenders: WHITE,
  light: "day",
  passes: [
    { from: [-50, -4], to: [-41, 0], loft: 0 },
    { from: [-34, 11], to: [-30, 12], loft: 0 },
    { from: [-18, 25], to: [-6, 21], loft: 3.5 },
  ],
  shot: { from: [-10, -1], to: [-9, -1], loft: 0.3 },
  target: [1.6, -2.9, 1.6],
};

const THROUGH_BALL: Move = {
  name: "through-ball",
  attackers: BLUE,
  defenders: WHITE,
  light: "night",
  passes: [
    { from: [-56, 14], to: [-47, 11], loft: 0 },
    { from: [-43, -3], to: [-39, -5], loft: 0 },
    { from: [-35, 8], to: [-30, 6], loft: 0 },
  ],
  shot: { from: [-18, -7], to: [-10, -5], loft: 0.2 },
  target: [1.6, 3, 0.4],
};

const LONG_SHOT: Move = {
  name: "long-shot",
  attackers: YELLOW,
  defenders: RED,
  light: "day",
  passes: [
    { from: [-52, 16], to: [-44, 14], loft: 5 },
    { from: [-26, -20], to: [-14, -17], loft: 0 },
  ],
  shot: { from: [-23, -4], to: [-18, 0], loft: 1.4 },
  target: [1.6, 3, 2],
};

export const MOVES = [CROSS, THROUGH_BALL, LONG_SHOT];

const METRES_PER_SECOND = { dribble: 6, pass: 16 };
const CELEBRATION_SECONDS = 3;

export function timeMove({ passes, shot, target }: Move) {
  let now = 0;
  const touches = [...passes, shot].map((touch, index, all): TimedTouch => {
    const destination = all[index + 1]?.from ?? target;
    const receivedAt = now;
    const kickedAt =
      now + distance(touch.from, touch.to) / METRES_PER_SECOND.dribble;
    now = kickedAt + distance(touch.to, destination) / METRES_PER_SECOND.pass;
    return { ...touch, destination, receivedAt, kickedAt, arrivesAt: now };
  });
  return {
    touches,
    goalAt: now,
    seconds: Math.ceil(now + CELEBRATION_SECONDS),
  };
}
