import { PALETTES, type Palette, type Scheme } from "constants/theme";
import { createContext, useContext } from "react";

export const SchemeContext = createContext<Scheme>("light");

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
