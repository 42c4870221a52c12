import { chooseKit, type Colors } from "../pictures/colors";
import { crestShapes, type CrestDesign } from "../pictures/crest";
import { drawEmblem } from "../pictures/emblems";
import { group, line, WHITE } from "../pictures/svg";
import { partWay, shifted, type Camera, type Point } from "./camera";
import { momentOf } from "./choreography";
import { drawFrame } from "./frame";
import { timeMove, type Move } from "./moves";

export interface Livery extends Colors {
  crest: CrestDesign | null;
}

/** `variety` runs from 0 to 1, and moves the camera a little. */
type Shot = (move: Move, variety: number) => Camera & { second: number };

const GRASS = "#35913f";
const GOLDEN_RATIO = 0.618;

const above = ([x, y]: Point, height: number): Point => [x, y, height];

const strikeAt = (move: Move) =>
  Math.max(...timeMove(move).touches.map(({ kickedAt }) => kickedAt));

function scorerAt(move: Move, second: number): Point {
  const { actors } = momentOf(move, second);
  const scorer = actors.findLast(({ role }) => role === "attackers");
  return scorer?.place ?? move.shot.to;
}

const closeUp =
  (afterStrike: number): Shot =>
  (move, variety) => {
    const second = strikeAt(move) + afterStrike;
    return {
      second,
      focus: shifted(above(scorerAt(move, second), 1.25), [-0.6, 0]),
      turn: 2 + 22 * variety,
      tilt: 0.022,
      pixelsPerMetre: 100 + Math.round(16 * variety),
    };
  };

const strike: Shot = (move, variety) => ({
  second: strikeAt(move) + 0.29,
  focus: above(partWay(move.shot.to, [0, 2], 0.35), 1.3),
  turn: 64 + 10 * variety,
  tilt: 2 / -move.shot.to[0],
  pixelsPerMetre: 52,
});

const dive: Shot = (move, variety) => ({
  second: timeMove(move).goalAt - 0.13,
  focus: [0, 0, 1.4],
  turn: 66 + 12 * variety,
  tilt: 0.34,
  pixelsPerMetre: 76,
});

const SHOTS = [
  closeUp(0.03),
  strike,
  closeUp(-0.12),
  dive,
  closeUp(1.75),
  strike,
  closeUp(0.11),
];

function drawTab({ crest, color, trim }: Livery, x: number): string {
  return group(
    { transform: `translate(${x} -4)` },
    line("M-110 0h222l-26 86h-196z", WHITE, 3, { fill: color }),
    crest
      ? group(
          { transform: "translate(16 11) scale(.66)" },
          crestShapes(crest, { color, trim }),
        )
      : drawEmblem("ball", trim, "translate(49 44) scale(1.3)"),
  );
}

/**
 * A still from a move, played in the two clubs' colours, with their crests in
 * a corner. Each `take` is framed differently from its neighbours.
 */
export function drawThumbnail(
  move: Move,
  { home, away }: Record<"home" | "away", Livery>,
  take: number,
): string {
  const shot = SHOTS[take % SHOTS.length] ?? strike;
  const { second, ...camera } = shot(move, (take * GOLDEN_RATIO) % 1);
  const attackers = chooseKit(home, [GRASS]);
  const defenders = chooseKit(away, [GRASS, attackers.color]);
  return drawFrame(
    momentOf(move, second),
    camera,
    { attackers, defenders, light: move.light },
    drawTab(away, 100) + drawTab(home, 0),
  );
}
