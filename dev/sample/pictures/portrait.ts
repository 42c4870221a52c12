import type { Colors } from "./colors";
import { group, INK, line, picture, shape } from "./svg";

// There are a thousand portraits, so every path is kept short.

/** Lightest first. */
export const SKIN_TONES = ["#fdc", "#eb9", "#d97", "#b75", "#964", "#753"];
/** Darkest first. */
export const HAIR_COLORS = ["#111", "#321", "#532", "#853", "#c94", "#a42"];

export const HAIRCUTS = {
  buzz: "M32 42q-2-24 18-24t18 24l-4-13q-14-4-28 0z",
  crop: "M32 44q-5-29 18-29t18 29l-3-12H35z",
  curls:
    "M32 43q-8-6-3-13-2-10 7-12 4-8 14-5 10-3 14 5 9 2 7 12 5 7-3 13l-4-13H36z",
  fade: "M33 40q-3-14 3-23 14-5 28 0 6 9 3 23l-3-12H36z",
  parting: "M32 44q-6-24 8-26 34-10 28 26l-5-16q-10 7-27 4z",
  quiff: "M32 43q-4-20 5-24 8-10 28-7l-2 7q8 6 5 24l-4-14H36z",
  topknot: "M32 42q-2-21 12-24-2-9 6-9t6 9q14 3 12 24-4-14-18-15-14 1-18 15z",
};

export const BEARDS = {
  full: "M32 46l6 9q12-7 24 0l6-9q1 25-18 25T32 46zm11 11q7 9 14 0-7-2-14 0z",
  chin: "M32 47q6 16 18 16t18-16q0 23-18 23T32 47z",
  goatee: "M44 63h12q0 7-6 7t-6-7zm-1-7q7-4 14 0z",
};

export interface Looks {
  skin: string;
  hair: string;
  haircut: string;
  beard: string;
}

const SIZE = 100;

export function drawPortrait(looks: Looks, { color, trim }: Colors): string {
  return picture(
    SIZE,
    SIZE,
    shape("M0 0h100v100H0z", "#c8d0da"),
    shape("M10 100q1-21 29-26h22q28 5 29 26z", color),
    shape("M35 75l7-4h16l7 4-15 16z", trim),
    shape(
      "M42 65q-8-5-9-14-7-9-1-10 0-21 18-21t18 21q6 1-1 10-1 9-9 14v9l-8 9-8-9z",
      looks.skin,
    ),
    shape("M42 65q8 5 16 0v4q-8 6-16 0zm8-21l3 9h-6z", INK, { opacity: 0.15 }),
    shape(
      `${looks.haircut}M38 38h9v2h-9zm15 0h9v2h-9z${looks.beard}`,
      looks.hair,
    ),
    group(
      { "stroke-linecap": "round" },
      line("M42.5 44v.5m15 0V44", INK, 3.4),
      line("M46 58q4 2 8 0", "#622", 1.5),
    ),
  );
}
