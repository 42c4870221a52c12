import type { Colors } from "../pictures/colors";
import { line, shape, WHITE } from "../pictures/svg";
import {
  FRAME,
  partWay,
  shifted,
  trace,
  type Camera,
  type Point,
} from "./camera";

const LIGHTS = {
  day: {
    grass: "#43a047",
    stripe: "#4fae53",
    stand: "#39434f",
    boards: "#b4c0ca",
  },
  night: {
    grass: "#1f7a3a",
    stripe: "#278845",
    stand: "#0f1623",
    boards: "#56657c",
  },
};

export interface Setting {
  attackers: Colors;
  defenders: Colors;
  light: keyof typeof LIGHTS;
}

const GOAL = { width: 7.32, height: 2.44, depth: 2 };
const BOARD_HEIGHT = 0.9;
const SEAT = { width: 0.42, rise: 0.38 };

// The boards and stands run along the far touchline and behind the goal.
const SURROUND: Point[] = [
  [-80, 38],
  [5, 38],
  [5, -60],
];

const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

function rectangle(corner: Point, along: Point, across: Point): Point[] {
  const next = shifted(corner, along);
  return [corner, next, shifted(next, across), shifted(corner, across), corner];
}

function arc(centreX: number, halfSweep: number): Point[] {
  const steps = Math.ceil(halfSweep * 14);
  return times(steps + 1, (step) => {
    const angle = halfSweep * ((2 * step) / steps - 1);
    return [centreX - 9.15 * Math.cos(angle), 9.15 * Math.sin(angle)];
  });
}

const area = (depth: number, width: number) =>
  rectangle([0, -width / 2], [-depth, 0], [0, width]);

const MARKINGS = [
  area(105, 68),
  area(52.5, 68),
  area(16.5, 40.32),
  area(5.5, 18.32),
  arc(-11, Math.acos(5.5 / 9.15)),
  arc(-52.5, Math.PI),
];
const STRIPES = times(7, (stripe) =>
  rectangle([-11 * stripe, -60], [-5.5, 0], [0, 98]),
);

const traceAll = (camera: Camera, paths: Point[][]) =>
  paths.map((points) => trace(camera, points)).join("");

const surroundAt = (height: number) =>
  SURROUND.map((point) => shifted(point, [0, 0, height]));

function drawWall(camera: Camera, height: number, color: string): string {
  const outline = [...SURROUND, ...surroundAt(height).reverse()];
  return shape(trace(camera, outline), color);
}

/** A row of fans is a dotted line; uneven gaps mix the colours. */
function drawCrowd(camera: Camera, colors: string[]): string {
  const seat = SEAT.width * camera.pixelsPerMetre;
  const rowsInView = FRAME.height / (SEAT.rise * camera.pixelsPerMetre);
  const rows = times(Math.ceil(rowsInView), (row) => {
    const points = surroundAt(BOARD_HEIGHT + (row + 0.6) * SEAT.rise);
    return row % 2 === 0 ? points : points.reverse();
  });
  const path = trace(camera, rows.flat());
  return colors
    .map((color, layer) => {
      const gaps = layer === 0 ? [1] : [layer + 1, 7, layer, 2 * layer + 3];
      return line(path, color, Math.round(seat * 0.62), {
        "stroke-dasharray": gaps
          .map((gap) => `1 ${Math.round(seat) * gap - 1}`)
          .join(" "),
        opacity: layer === 0 ? 0.16 : 0.55,
      });
    })
    .join("");
}

function drawBoards(camera: Camera, color: string): string {
  const metre = camera.pixelsPerMetre;
  const lettering = [1.4, 0.2, 0.5, 0.2, 0.9, 2].map((length) =>
    Math.round(length * metre),
  );
  return (
    drawWall(camera, BOARD_HEIGHT, color) +
    line(
      trace(camera, surroundAt(BOARD_HEIGHT / 2)),
      WHITE,
      Math.round(metre / 4),
      {
        "stroke-dasharray": lettering.join(" "),
        "stroke-linecap": "butt",
        opacity: 0.22,
      },
    )
  );
}

function drawGoal(camera: Camera): string {
  const { width, height, depth } = GOAL;
  const post: Point = [0, -width / 2];
  const frame = rectangle(post, [0, 0, height], [0, width]).slice(0, 4);
  const level = times(8, (rung) =>
    rectangle(
      shifted(post, [0, 0, (height * rung) / 7]),
      [depth, 0],
      [0, width],
    ).slice(0, 4),
  );
  const upright = times(19, (cord) =>
    rectangle(
      partWay(post, [0, width / 2], cord / 18),
      [0, 0, height],
      [depth, 0],
    ).slice(1, 4),
  );
  return (
    line(traceAll(camera, [...level, ...upright]), WHITE, 1, { opacity: 0.5 }) +
    line(trace(camera, frame), WHITE, Math.ceil(camera.pixelsPerMetre / 8))
  );
}

export function drawStadium(
  camera: Camera,
  { light, attackers, defenders }: Setting,
): string {
  const { grass, stripe, stand, boards } = LIGHTS[light];
  return [
    shape(`M0 0h${FRAME.width}v${FRAME.height}H0z`, grass),
    shape(traceAll(camera, STRIPES), stripe),
    line(traceAll(camera, MARKINGS), WHITE, 2, { opacity: 0.75 }),
    drawWall(camera, 40, stand),
    drawCrowd(camera, [WHITE, attackers.color, defenders.color]),
    drawBoards(camera, boards),
    drawGoal(camera),
  ].join("");
}
