import { RADIUS } from "constants/theme";
import { StyleSheet } from "react-native";
import { themed } from "./themed";

export const useSurfaces = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  card: { backgroundColor: palette.surface, borderRadius: RADIUS.card },
  panel: {
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.panel,
    overflow: "hidden",
  },
  ruleAbove: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.rule,
  },
  ruleBelow: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.rule,
  },
}));
