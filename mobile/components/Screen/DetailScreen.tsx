import { IconButton } from "components/IconButton";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "utils/links";
import { Screen, type ScreenProps } from "./Screen";

interface Props extends ScreenProps {
  right?: ReactNode;
  footer?: ReactNode;
}

export function DetailScreen(screen: Props) {
  return (
    <Screen
      {...screen}
      left={<IconButton icon="arrow-back" label="Back" onPress={goBack} />}
      bottomBar={useSafeAreaInsets().bottom}
    />
  );
}
