import { useEffect, type PropsWithChildren } from "react";
import { View } from "react-native";
import { layout } from "styles/layout";
import { createStore, useStore } from "zustand";

const openSheets = createStore(() => 0);

export function useCoverScreens(): void {
  useEffect(() => {
    openSheets.setState((count) => count + 1);
    return () => openSheets.setState((count) => count - 1);
  }, []);
}

/** Keeps TalkBack out of the screens while a sheet is open. Android has no modal flag for the sheet itself. */
export function BehindSheets({ children }: PropsWithChildren) {
  const covered = useStore(openSheets) > 0;
  return (
    <View
      collapsable={false}
      importantForAccessibility={covered ? "no-hide-descendants" : "auto"}
      style={layout.fill}
    >
      {children}
    </View>
  );
}
