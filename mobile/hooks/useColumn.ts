import { COLUMN_MAX_WIDTH, NARROW_WIDTH, SPACE } from "constants/theme";
import { useWindowDimensions } from "react-native";

/** The column that content sits in: the whole of a phone, or the middle of anything wider. */
export function useColumn() {
  const window = useWindowDimensions();
  const width = Math.min(window.width, COLUMN_MAX_WIDTH) - 2 * SPACE.gap;
  return {
    width,
    gutter: (window.width - width) / 2,
    narrow: window.width < NARROW_WIDTH,
  };
}
