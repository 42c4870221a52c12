import type { Colors } from "./colors";
import { drawEmblem, type Emblem } from "./emblems";
import { element, picture, shape, WHITE } from "./svg";

export interface LogoDesign extends Colors {
  emblem: Emblem;
}

const SIZE = 100;

/** A league's logo is a tile, which no club's crest is. */
export function drawLogo({ color, trim, emblem }: LogoDesign): string {
  return picture(
    SIZE,
    SIZE,
    element("rect", { width: SIZE, height: SIZE, rx: 22, fill: color }),
    drawEmblem(emblem, WHITE, "translate(50 42) scale(1.35)"),
    shape("M30 76h44l-4 9H26z", trim),
  );
}
