import { DURATION_MS, RADIUS, SPACE } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import type { PropsWithChildren } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

const styles = css.create({
  group: { gap: SPACE.gap, opacity: 0.45 },
  pulse: {
    animationName: css.keyframes({ to: { opacity: 0.2 } }),
    animationDuration: DURATION_MS.pulse,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  },
});

/** Holds a layout's shape, in `Bone`s, while its content loads. */
export function Skeleton({ children }: PropsWithChildren) {
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, !still && styles.pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface BoneProps {
  height: number;
  width?: DimensionValue;
  round?: boolean;
}

export function Bone({ height, width, round }: BoneProps) {
  return (
    <View
      style={{
        height,
        width: round ? height : width,
        borderRadius: round ? RADIUS.pill : RADIUS.card,
        backgroundColor: usePalette().rule,
      }}
    />
  );
}
