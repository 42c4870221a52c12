import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { BehindSheets } from "components/BehindSheets";
import { ToastHost } from "components/ToastHost";
import { usePalette, useScheme } from "contexts/SchemeContext";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";

export { CrashScreen as ErrorBoundary } from "components/Startup/CrashScreen";

// Puts the tabs under any screen opened from a link, so that Back leads to them.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { page, rule } = usePalette();
  const animation = useReducedMotion() ? "none" : "default";

  return (
    <ThemeProvider
      value={{
        ...base,
        colors: { ...base.colors, background: page, border: rule },
      }}
    >
      <BottomSheetModalProvider>
        <BehindSheets>
          <Stack
            screenOptions={{
              headerShown: false,
              orientation: "portrait_up",
              animation,
            }}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen
              name="highlight/[id]"
              options={{ orientation: "default" }}
            />
          </Stack>
        </BehindSheets>
      </BottomSheetModalProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
