const light = {
  page: "#ffffff",
  ink: "#1d1d1d",
  surface: "#eeeeee",
  secondary: "#555555",
  inactive: "#666666",
  outline: "#888888",
  rule: "#aaaaaa",
  win: "#177901",
  alert: "#cc0000",
  link: "#0062cc",
  booking: "#dcb000",
  // Laid over a blur, so that text keeps its contrast whatever is behind.
  veil: "#ffffffe0",
};

const dark: Palette = {
  page: "#1d1d1d",
  ink: "#ffffff",
  surface: "#2e2e2e",
  secondary: "#aaaaaa",
  inactive: "#9ba1a6",
  outline: "#888888",
  rule: "#555555",
  win: "#4caf50",
  alert: "#ff6b6b",
  link: "#4da3ff",
  booking: "#facc15",
  veil: "#1d1d1de0",
};

export const PALETTES = { light, dark };
export type Palette = typeof light;
export type Tone = keyof Palette;
export type Scheme = keyof typeof PALETTES;

export const BLACK = "#000000";
export const WHITE = "#ffffff";
export const SCRIM = "#00000099";

/** For two teams that have no colours, or whose colours clash. */
export const NEUTRAL_KITS = { left: "#1f6fd0", right: "#bd4708" };

export const SPACE = { tight: 4, inner: 8, gap: 12, section: 24 };
export const RADIUS = {
  badge: 4,
  card: 8,
  panel: 12,
  sheet: 20,
  dialog: 28,
  pill: 999,
};
export const DURATION_MS = { transition: 250, chart: 600, pulse: 800 };

export const TOUCH_TARGET = 44;
export const BAR_HEIGHT = 56;
export const COLUMN_MAX_WIDTH = 640;
export const NARROW_WIDTH = 360;
