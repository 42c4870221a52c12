import { useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

/** One of several pages that share a space. Once seen it stays laid out, so it returns at once and where it was left. */
export function KeptPage({
  shown,
  children,
}: PropsWithChildren<{ shown: boolean }>) {
  const [seen, setSeen] = useState(shown);
  if (shown && !seen) setSeen(true);
  if (!seen) return null;
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Only the web reads visibility, which keeps the keyboard's focus out.
  hidden: { opacity: 0, pointerEvents: "none", visibility: "hidden" },
});
