import { IconButton } from "components/IconButton";
import { useGoBack } from "hooks/useGoBack";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen, type ScreenProps } from "./Screen";

interface Props extends ScreenProps {
  right?: ReactNode;
  footer?: ReactNode;
}

export function DetailScreen(screen: Props) {
  return (
    <Screen
      {...screen}
      left={<IconButton icon="arrow-back" label="Back" onPress={useGoBack()} />}
      bottomBar={useSafeAreaInsets().bottom}
    />
  );
}
