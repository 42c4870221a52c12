import { SPACE } from "constants/theme";
import { StyleSheet } from "react-native";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.inner },
  columns: { flexDirection: "row", gap: SPACE.gap },
  stack: { gap: SPACE.gap },
  padded: { padding: SPACE.gap },
});
