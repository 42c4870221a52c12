import { DURATION_MS } from "constants/theme";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import type { Side } from "utils/pair";
import { useHatch } from "./useHatch";

export const BAR_THICKNESS = 8;

interface Props {
  side: Side;
  color: string;
  /** How much of its parent's width it takes, from 0 to 1. */
  share: number;
  faded?: boolean;
}

/** Grows from its own side's edge: hatched on the left, solid on the right. */
export function Bar({ side, color, share, faded }: Props) {
  const still = useReducedMotion();
  if (share === 0) return null;
  return (
    <Animated.View
      style={[
        styles.bar,
        !still && styles.growing,
        {
          width: `${share * 100}%`,
          opacity: faded ? 0.45 : 1,
          transformOrigin: side,
        },
        side === "left"
          ? { borderWidth: 1, borderColor: color }
          : { backgroundColor: color },
      ]}
    >
      {side === "left" && <Hatching color={color} />}
    </Animated.View>
  );
}

function Hatching({ color }: { color: string }) {
  const hatch = useHatch(color);
  return (
    <Svg width="100%" height="100%">
      {hatch.definition}
      <Rect width="100%" height="100%" fill={hatch.paint} />
    </Svg>
  );
}

const styles = css.create({
  bar: {
    height: BAR_THICKNESS,
    borderRadius: BAR_THICKNESS / 2,
    overflow: "hidden",
  },
  growing: {
    animationName: css.keyframes({
      from: { transform: [{ scaleX: 0 }] },
      to: { transform: [{ scaleX: 1 }] },
    }),
    animationDuration: DURATION_MS.chart,
    animationTimingFunction: "ease-out",
  },
});
