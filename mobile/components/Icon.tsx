import Ionicons from "@expo/vector-icons/Ionicons";
import type { Tone } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: whatever holds an icon carries its label. */
export function Icon({ name, size = 20, tone = "ink" }: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />
  );
}
