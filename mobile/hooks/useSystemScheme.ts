import type { Scheme } from "constants/theme";
import { useColorScheme } from "react-native";

export function useSystemScheme(): Scheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}
