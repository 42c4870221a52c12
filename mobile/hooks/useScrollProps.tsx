import { SPACE } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import { ScreenContext } from "contexts/ScreenContext";
import { useContext } from "react";
import { RefreshControl, type ScrollViewProps } from "react-native";
import { useColumn } from "./useColumn";

/** What every scrolling page and list shares: its margins, and pull to refresh. */
export function useScrollProps() {
  const {
    clearance,
    refreshing = false,
    onRefresh,
  } = useContext(ScreenContext);
  const { gutter } = useColumn();
  const { outline } = usePalette();
  return {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: {
      paddingHorizontal: gutter,
      paddingBottom: clearance + SPACE.section,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        tintColor={outline}
      />
    ),
  } satisfies ScrollViewProps;
}
