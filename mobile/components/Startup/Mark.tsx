import { useHatch } from "components/Charts/useHatch";
import { usePalette } from "contexts/SchemeContext";
import Svg, { Circle, Path } from "react-native-svg";

/** The centre circle: hatched on the left and solid on the right, like every chart. */
export function Mark({ size }: { size: number }) {
  const { ink, page } = usePalette();
  const hatch = useHatch(ink, 14);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      {hatch.definition}
      <Circle
        cx={100}
        cy={100}
        r={70}
        fill={hatch.paint}
        stroke={ink}
        strokeWidth={7}
      />
      <Path d="M100 30 A70 70 0 0 1 100 170 Z" fill={ink} />
      <Path d="M100 0 V200" stroke={ink} strokeWidth={7} />
      <Circle
        cx={100}
        cy={100}
        r={16}
        fill={page}
        stroke={ink}
        strokeWidth={7}
      />
    </Svg>
  );
}
