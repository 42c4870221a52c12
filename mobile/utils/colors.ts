import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import lab from "colord/plugins/lab";
import { BLACK, NEUTRAL_KITS, WHITE, type Palette } from "constants/theme";
import { mapPair, type Pair } from "./pair";

extend([a11y, lab]);

// On colord's scale, 0 is the same colour and 1 is black against white.
const LEAST_DIFFERENCE = 0.15;
const LEAST_CHART_CONTRAST = 2;

type Coloured = { color: string | null } | null;

export function textColorOn(ground: string): string {
  const color = colord(ground);
  return color.contrast(WHITE) >= color.contrast(BLACK) ? WHITE : BLACK;
}

export function kitColors(teams: Pair<Coloured>): Pair<string> {
  const { left, right } = mapPair(teams, (team) => team?.color);
  const distinct =
    left && right && colord(left).delta(right) >= LEAST_DIFFERENCE;
  return distinct ? { left, right } : NEUTRAL_KITS;
}

/** Kit colours for lines and bars. One that would vanish on the page is drawn in ink. */
export function chartColors(
  teams: Pair<Coloured>,
  palette: Palette,
): Pair<string> {
  return mapPair(kitColors(teams), (color) =>
    colord(color).contrast(palette.page) >= LEAST_CHART_CONTRAST
      ? color
      : palette.ink,
  );
}
