import { SPACE, type Tone } from "constants/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { spoken } from "utils/words";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  detail?: string | null;
  /** What a screen reader says, when the title and detail are not enough. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  /** Padded, and ruled above, to follow a panel's heading strip. */
  inPanel?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  label,
  leading,
  trailing,
  tone,
  inPanel,
  onPress,
}: Props) {
  const surfaces = useSurfaces();
  const style = [
    styles.row,
    inPanel ? [styles.inset, surfaces.ruleAbove] : surfaces.ruleBelow,
  ];
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <Text tone={tone}>{title}</Text>
        {!!detail && (
          <Text size={12} tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={label ?? spoken(title, detail)}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    minHeight: 48,
    paddingVertical: SPACE.inner,
  },
  inset: { paddingHorizontal: SPACE.gap },
});
