import { usePalette, useScheme } from "contexts/SchemeContext";
import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";

/** A blurred backing that fills its parent. Android's blur is costly, so there it is solid. */
export function Frost() {
  const scheme = useScheme();
  const { page, veil } = usePalette();
  if (Platform.OS === "android") {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: page }]} />
    );
  }
  return (
    <BlurView tint={scheme} intensity={80} style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: veil }]} />
    </BlurView>
  );
}
