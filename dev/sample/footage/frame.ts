import { drawEmblem } from "../pictures/emblems";
import {
  disc,
  element,
  group,
  INK,
  picture,
  shape,
  WHITE,
} from "../pictures/svg";
import { FRAME, project, type Camera, type Point } from "./camera";
import type { Actor, Moment } from "./choreography";
import { drawFootballer } from "./footballer";
import { drawStadium, type Setting } from "./stadium";

const KEEPER_SHIRTS = { day: "#ff9f1c", night: "#c6ff3d" };
const BALL =
  shape(disc(0, -18, 19), INK) +
  drawEmblem("ball", WHITE, "translate(0 -18) scale(.9)");

/** Stands a drawing, made in centimetres, at a place on the pitch. */
function placed(camera: Camera, at: Point, drawing: string, mirrored = false) {
  const { x, y } = project(camera, at);
  const scale = camera.pixelsPerMetre / 100;
  const transform = `matrix(${mirrored ? -scale : scale} 0 0 ${scale} ${x} ${y})`;
  return group({ transform }, drawing);
}

function drawShadow(camera: Camera, [x, y]: Point, rx: number): string {
  return placed(
    camera,
    [x, y],
    element("ellipse", { rx, ry: rx / 5, opacity: 0.2 }),
  );
}

function inView(camera: Camera, { place }: Actor): boolean {
  const { x, y } = project(camera, place);
  const metre = camera.pixelsPerMetre;
  return (
    x > -metre &&
    x < FRAME.width + metre &&
    y > 0 &&
    y < FRAME.height + 2 * metre
  );
}

export function drawFrame(
  { ball, actors }: Moment,
  camera: Camera,
  setting: Setting,
  caption = "",
): string {
  const keeper = { color: KEEPER_SHIRTS[setting.light], trim: INK };
  const kits = { ...setting, keeper };
  const nearness = ({ place: [x, y] }: Actor) => project(camera, [x, y]).y;
  const players = actors
    .map((actor, identity) => ({ ...actor, identity, kit: kits[actor.role] }))
    .filter((actor) => inView(camera, actor))
    .sort((a, b) => nearness(a) - nearness(b))
    .map((actor) => {
      const { place, facing } = actor;
      const facesLeft = project(camera, facing).x < project(camera, place).x;
      return (
        drawShadow(camera, place, 55) +
        placed(camera, place, drawFootballer(actor), facesLeft)
      );
    });

  return picture(
    FRAME.width,
    FRAME.height,
    group(
      { "stroke-linecap": "round", "stroke-linejoin": "round" },
      drawStadium(camera, setting),
      drawShadow(camera, ball, 20),
      ...players,
      placed(camera, ball, BALL),
    ),
    caption,
  );
}
