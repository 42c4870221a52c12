import { BAR_HEIGHT, SPACE, TOUCH_TARGET } from "constants/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { Text } from "./Text";

interface Props {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function TitleBar({ title, left, right }: Props) {
  return (
    <View style={[layout.row, styles.bar]}>
      <View style={styles.end}>{left}</View>
      <Text
        role="heading"
        size={20}
        weight="medium"
        align="center"
        numberOfLines={1}
        fitted
        style={layout.fill}
      >
        {title}
      </Text>
      <View style={styles.end}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Pulled outward, so that the icons and not their targets line up with the content.
  bar: { height: BAR_HEIGHT, marginHorizontal: -SPACE.inner },
  end: { width: TOUCH_TARGET },
});
