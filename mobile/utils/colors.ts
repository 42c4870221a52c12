import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import lab from "colord/plugins/lab";
import { BLACK, NEUTRAL_KITS, WHITE, type Palette } from "constants/theme";
import { mapPair, type Pair } from "./pair";

extend([a11y, lab]);

// On colord's scale, 0 is the same colour and 1 is black against white.
const LEAST_DIFFERENCE = 0.15;
const LEAST_CHART_CONTRAST = 3;
const GREY_BELOW_SATURATION = 20;

type Coloured = { color: string | null };

export function textColorOn(ground: string): string {
  const color = colord(ground);
  return color.contrast(WHITE) >= color.contrast(BLACK) ? WHITE : BLACK;
}

export function kitColors(teams: Pair<Coloured>): Pair<string> {
  const { left, right } = mapPair(teams, (team) => team.color);
  const distinct =
    left && right && colord(left).delta(right) >= LEAST_DIFFERENCE;
  return distinct ? { left, right } : NEUTRAL_KITS;
}

function visibleOnPage(kit: string, { page, ink }: Palette): string {
  const step = colord(page).isLight() ? -0.02 : 0.02;
  let color = colord(kit);
  while (color.contrast(page) < LEAST_CHART_CONTRAST) {
    // White or black would turn grey, which is the colour of a draw.
    if (color.toHsl().s < GREY_BELOW_SATURATION) return ink;
    color = color.lighten(step);
  }
  return color.toHex();
}

/** Kit colours for lines and bars, made lighter or darker where they would vanish on the page. */
export function chartColors(
  teams: Pair<Coloured>,
  palette: Palette,
): Pair<string> {
  return mapPair(kitColors(teams), (kit) => visibleOnPage(kit, palette));
}
