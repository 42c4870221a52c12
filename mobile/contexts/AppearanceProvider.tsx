import { PALETTES } from "constants/theme";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { usePref } from "hooks/usePref";
import { useSystemScheme } from "hooks/useSystemScheme";
import { useEffect, type PropsWithChildren } from "react";
import { Appearance, Platform } from "react-native";
import { SchemeContext } from "./SchemeContext";

export function AppearanceProvider({ children }: PropsWithChildren) {
  const [appearance] = usePref("appearance");
  const systemScheme = useSystemScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;

  // The keyboard and the share sheet follow this. The web has no such call.
  useEffect(() => {
    if (Platform.OS === "web") return;
    Appearance.setColorScheme(
      appearance === "system" ? "unspecified" : appearance,
    );
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </SchemeContext>
  );
}
