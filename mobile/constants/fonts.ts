import { Oswald_400Regular } from "@expo-google-fonts/oswald/400Regular";
import { Oswald_500Medium } from "@expo-google-fonts/oswald/500Medium";
import { Oswald_600SemiBold } from "@expo-google-fonts/oswald/600SemiBold";
import { Oswald_700Bold } from "@expo-google-fonts/oswald/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const FONTS = {
  regular: "Oswald-Regular",
  medium: "Oswald-Medium",
  semibold: "Oswald-SemiBold",
  bold: "Oswald-Bold",
};

export const FONT_FILES = {
  [FONTS.regular]: Oswald_400Regular,
  [FONTS.medium]: Oswald_500Medium,
  [FONTS.semibold]: Oswald_600SemiBold,
  [FONTS.bold]: Oswald_700Bold,
  ...Ionicons.font,
};

/** How far the system's text size may enlarge text that can wrap, and text that cannot. */
export const MAX_TEXT_SCALE = { flowing: 2, fitted: 1.2 };
