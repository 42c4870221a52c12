import type { Colors } from "./colors";
import { drawEmblem, type Emblem } from "./emblems";
import { disc, element, group, line, picture, shape, WHITE } from "./svg";

const SIZE = 100;

export const SHAPES = {
  diamond: "M50 6q22 19 42 44Q72 75 50 94 28 75 8 50 28 25 50 6z",
  hexagon: "M50 6l39 21v46L50 94 11 73V27z",
  oval: "M50 6a37 44 0 0 1 0 88a37 44 0 0 1 0 -88z",
  pennant: "M10 10h80q0 56-40 84Q10 66 10 10z",
  round: disc(50, 50, 44),
  scroll:
    "M50 6q16 9 32 4l8 13q-6 10-3 29 2 30-37 42-39-12-37-42 3-19-3-29l8-13q16 5 32-4z",
  shield: "M12 13q38-13 76 0v37q0 30-38 44-38-14-38-44z",
};

/** What the second colour covers. An open field leaves its middle clear. */
export const FIELDS = {
  plain: { open: true, pattern: "" },
  border: { open: true, pattern: "" },
  flanks: { open: true, pattern: "M18 0h6v100h-6zM76 0h6v100h-6z" },
  chevron: { open: false, pattern: "M0 66l50-42 50 42v22L50 46 0 88z" },
  cross: { open: false, pattern: "M41 0h18v38h41v18H59v44H41V56H0V38h41z" },
  halves: { open: false, pattern: "M50 0h50v100H50z" },
  hoop: { open: false, pattern: "M0 37h100v24H0z" },
  quarters: { open: false, pattern: "M50 0h50v49H0v51h50z" },
  sash: { open: false, pattern: "M82 0h18v16L16 100H0V82z" },
  stripes: {
    open: false,
    pattern: "M22 0h11v100H22zM44.5 0h11v100h-11zM67 0h11v100H67z",
  },
};

export interface CrestDesign {
  shape: keyof typeof SHAPES;
  field: keyof typeof FIELDS;
  emblem: Emblem;
}

function drawField(design: CrestDesign, trim: string): string {
  const outline = SHAPES[design.shape];
  if (design.field === "plain") return "";
  if (design.field === "border") {
    return line(outline, trim, 6, { transform: "translate(10 10) scale(.8)" });
  }
  return (
    element("clipPath", { id: design.shape }, element("path", { d: outline })) +
    shape(FIELDS[design.field].pattern, trim, {
      "clip-path": `url(#${design.shape})`,
    })
  );
}

function drawCentre({ field, emblem }: CrestDesign, colors: Colors): string {
  const centred = (scale: number) => `translate(50 49) scale(${scale})`;
  if (emblem === "none") return "";
  if (FIELDS[field].open) {
    return drawEmblem(
      emblem,
      colors.trim,
      centred(field === "plain" ? 1.2 : 1),
    );
  }
  return (
    line(disc(50, 49, 24), WHITE, 2.5, { fill: colors.color }) +
    drawEmblem(emblem, WHITE, centred(0.8))
  );
}

/** Edged in white and then in its colour, so that it shows on any ground. */
export function crestShapes(design: CrestDesign, colors: Colors): string {
  const outline = SHAPES[design.shape];
  return group(
    { "stroke-linejoin": "round" },
    line(outline, colors.color, 10, { fill: colors.color }),
    drawField(design, colors.trim),
    line(outline, WHITE, 4),
    drawCentre(design, colors),
  );
}

export function drawCrest(design: CrestDesign, colors: Colors): string {
  return picture(SIZE, SIZE, crestShapes(design, colors));
}
