import { SPACE } from "constants/theme";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { Text } from "./Text";

export function SectionHeading({ title }: { title: string }) {
  return (
    <View style={useStyles().heading}>
      <Text role="heading" size={24} weight="medium">
        {title}
      </Text>
    </View>
  );
}

interface Props extends PropsWithChildren {
  title: string;
  /** For ruled rows, which bring their own space. */
  ruled?: boolean;
}

export function Section({ title, ruled, children }: Props) {
  return (
    <View style={!ruled && layout.stack}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  heading: {
    paddingBottom: SPACE.tight,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
}));
