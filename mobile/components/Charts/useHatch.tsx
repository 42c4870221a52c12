import { useId } from "react";
import { Defs, Path, Pattern } from "react-native-svg";

/** The left side's diagonal stripes: `definition` goes inside the Svg, and `paint` on a shape. */
export function useHatch(color: string, step = 6) {
  const id = useId();
  // One stripe, and the corners of its neighbours. A pattern cannot be rotated on every platform.
  const stripes = `M-1 1 L1 -1 M0 ${step} L${step} 0 M${step - 1} ${step + 1} L${step + 1} ${step - 1}`;
  return {
    paint: `url(#${id})`,
    definition: (
      <Defs>
        <Pattern
          id={id}
          width={step}
          height={step}
          patternUnits="userSpaceOnUse"
        >
          <Path
            d={stripes}
            stroke={color}
            strokeWidth={step * 0.4}
            strokeLinecap="square"
          />
        </Pattern>
      </Defs>
    ),
  };
}
