import { FONTS, MAX_TEXT_SCALE } from "constants/fonts";
import type { Tone } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

// Oswald is tall: on a tighter line, phones clip the accent of a capital.
const sized = (fontSize: number) => ({
  fontSize,
  lineHeight: Math.ceil(fontSize * 1.36),
});

const sizes = StyleSheet.create({
  12: sized(12),
  14: sized(14),
  16: sized(16),
  18: sized(18),
  20: sized(20),
  24: sized(24),
  28: sized(28),
  36: sized(36),
});

const weights = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
});

const alignments = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

interface Props extends TextProps {
  size?: keyof typeof sizes;
  weight?: keyof typeof weights;
  align?: keyof typeof alignments;
  tone?: Tone;
  /** Set where the text sits in a fixed space, which limits how far it grows. */
  fitted?: boolean;
}

export function Text({
  size = 16,
  weight = "regular",
  tone = "ink",
  align,
  fitted,
  style,
  ...rest
}: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE[fitted ? "fitted" : "flowing"]}
      style={[
        sizes[size],
        weights[weight],
        align && alignments[align],
        { color },
        style,
      ]}
      {...rest}
    />
  );
}
