/** Metres from the middle of the goal line: along the pitch, across it, and up. */
export type Point = readonly [x: number, y: number, height?: number];

export interface Camera {
  focus: Point;
  /** Degrees: 0 looks across the pitch, and 90 straight at the goal. */
  turn: number;
  /** How much of the ground's depth shows: 0 from the grass, 1 from above. */
  tilt: number;
  pixelsPerMetre: number;
}

export const FRAME = { width: 640, height: 360 };

/** With no perspective a pan only slides the picture, which keeps clips small. */
export function project(camera: Camera, [x, y, height = 0]: Point) {
  const [focusX, focusY, focusHeight = 0] = camera.focus;
  const turn = (camera.turn * Math.PI) / 180;
  const across = (x - focusX) * Math.cos(turn) - (y - focusY) * Math.sin(turn);
  const depth = (x - focusX) * Math.sin(turn) + (y - focusY) * Math.cos(turn);
  const up = depth * camera.tilt + height - focusHeight;
  return {
    x: Math.round(FRAME.width / 2 + across * camera.pixelsPerMetre),
    y: Math.round(FRAME.height / 2 - up * camera.pixelsPerMetre),
  };
}

/** Path data through the points, as the camera sees them. */
export function trace(camera: Camera, points: readonly Point[]): string {
  const seen = points.map((point) => project(camera, point));
  return `M${seen.map(({ x, y }) => `${x} ${y}`).join(" ")}`;
}

export function partWay(from: Point, to: Point, share: number): Point {
  const done = Math.min(Math.max(share, 0), 1);
  const mix = (a = 0, b = 0) => a + (b - a) * done;
  return [mix(from[0], to[0]), mix(from[1], to[1]), mix(from[2], to[2])];
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function shifted([x, y, height = 0]: Point, by: Point): Point {
  return [x + by[0], y + by[1], height + (by[2] ?? 0)];
}
