import { Text } from "components/Text";
import { View } from "react-native";
import { layout } from "styles/layout";

export interface Figure {
  value: string | number;
  caption: string;
}

/** Bold figures over small captions, in equal columns. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  return (
    <View style={layout.columns}>
      {figures.map(({ value, caption }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`${caption}: ${value}`}
          style={layout.fill}
        >
          <Text size={28} weight="bold" align="center" fitted>
            {value}
          </Text>
          <Text size={12} tone="secondary" align="center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}
