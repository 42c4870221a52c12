import { PALETTES, type Palette } from "constants/theme";
import { useScheme } from "contexts/SchemeContext";
import { StyleSheet } from "react-native";

/** Builds a style sheet once for each theme, and returns the hook that picks one. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(factory(PALETTES.light)),
    dark: StyleSheet.create(factory(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
