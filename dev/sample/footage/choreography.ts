import { distance, partWay, shifted, type Point } from "./camera";
import { POSES, running, type Pose } from "./footballer";
import { timeMove, type Move, type TimedTouch } from "./moves";

export interface Actor {
  role: "attackers" | "defenders" | "keeper";
  place: Point;
  /** What he is turned towards. */
  facing: Point;
  pose: Pose;
}

/** Where everyone is at one instant of a move. */
export interface Moment {
  ball: Point;
  actors: Actor[];
}

type Route = [start: Stop, ...stops: Stop[]];
type Stop = readonly [second: number, place: Point];

const SPRINT = 6;
const STRIDES_PER_SECOND = 1.6;
const KICK_SECONDS = 0.2;
const GOALMOUTH: Point = [-1, 0];

function placeOn([start, ...stops]: Route, second: number): Point {
  const [next, ...later] = stops;
  if (!next) return start[1];
  if (second > next[0]) return placeOn([next, ...later], second);
  return partWay(start[1], next[1], (second - start[0]) / (next[0] - start[0]));
}

function follow(route: Route, second: number) {
  const place = placeOn(route, second);
  const ahead = placeOn(route, second + 0.1);
  const effort = Math.min(0.3 + (10 * distance(place, ahead)) / SPRINT, 1);
  // Starting from different places puts the players out of step.
  const stride = second * STRIDES_PER_SECOND + route[0][1][0];
  return { place, facing: ahead, pose: running(stride, effort) };
}

function attacker(touch: TimedTouch, goalAt: number, second: number): Actor {
  const { from, to, receivedAt, kickedAt } = touch;
  const inSupport = partWay(
    to,
    GOALMOUTH,
    Math.min((goalAt - kickedAt) / 9, 0.5),
  );
  const run = follow(
    [
      [0, shifted(from, [-3.5 * receivedAt, 0])],
      [receivedAt + Number.EPSILON, from],
      [kickedAt, shifted(to, [-0.5, 0])],
      [goalAt + 0.4, inSupport],
    ],
    second,
  );
  if (second > goalAt + 0.4) {
    const hop = 0.4 * Math.abs(Math.sin(6 * second + receivedAt));
    const place = shifted(run.place, [0, 0, hop]);
    return { role: "attackers", place, facing: GOALMOUTH, pose: POSES.cheer };
  }
  return Math.abs(second - kickedAt - KICK_SECONDS / 2) < KICK_SECONDS
    ? { role: "attackers", ...run, facing: touch.destination, pose: POSES.kick }
    : { role: "attackers", ...run };
}

/** Each attacker has a marker, who arrives a moment too late. */
function marker({ to, kickedAt }: TimedTouch, second: number): Actor {
  const challenge = shifted(to, [-1.6, 1.6]);
  const run = follow(
    [
      [0, shifted(to, [4 - 3 * kickedAt, 6])],
      [kickedAt, challenge],
      [kickedAt + 0.5, shifted(challenge, [1, 0])],
      [kickedAt + 5, partWay(challenge, [-12, challenge[1] / 2 + 3], 0.6)],
    ],
    second,
  );
  return second > kickedAt + 0.1 && second < kickedAt + 0.5
    ? {
        role: "defenders",
        ...run,
        place: shifted(run.place, [0, 0, -0.35]),
        pose: POSES.lunge,
      }
    : { role: "defenders", ...run };
}

function keeper(move: Move, ball: Point, untilGoal: number): Actor {
  const dive = 1 - untilGoal / 0.45;
  if (dive < 0) {
    const place = shifted(GOALMOUTH, [0, ball[1] / 12]);
    return { role: "keeper", place, facing: ball, pose: POSES.ready };
  }
  const [x, y] = partWay(GOALMOUTH, [-1.5, move.target[1] / 2], dive);
  const height = Math.max(1.2 * dive * (1 - dive), -0.65);
  const facing: Point = [-1.5, 9 * move.target[1]];
  return { role: "keeper", place: [x, y, height], facing, pose: POSES.dive };
}

export function ballAt(move: Move, second: number): Point {
  const { touches, goalAt } = timeMove(move);
  const touch = touches.find(({ arrivesAt }) => second < arrivesAt);
  if (!touch) {
    const [x, y] = move.target;
    return partWay(move.target, [x, y], 3 * (second - goalAt) ** 2);
  }
  const { from, to, receivedAt, kickedAt, arrivesAt } = touch;
  if (second < kickedAt) {
    return partWay(from, to, (second - receivedAt) / (kickedAt - receivedAt));
  }
  const flown = (second - kickedAt) / (arrivesAt - kickedAt);
  const rise = 4 * touch.loft * flown * (1 - flown);
  return shifted(partWay(to, touch.destination, flown), [0, 0, rise]);
}

export function momentOf(move: Move, second: number): Moment {
  const { touches, goalAt } = timeMove(move);
  const ball = ballAt(move, second);
  const outfield = touches.flatMap((touch) => [
    attacker(touch, goalAt, second),
    marker(touch, second),
  ]);
  return { ball, actors: [...outfield, keeper(move, ball, goalAt - second)] };
}
