import { RADIUS, SPACE, type Tone } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

export function Badge({ text, tone = "ink" }: { text: string; tone?: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[tone] }]}>
      <Text size={14} weight="medium" tone="page" fitted>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.badge,
    paddingHorizontal: SPACE.inner,
    paddingVertical: 1,
  },
});
