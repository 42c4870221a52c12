import { SettingsButton } from "components/Settings/SettingsButton";
import { useBottomTabBarHeight } from "expo-router/js-tabs";
import { useBanner } from "hooks/Ads/useBanner";
import { Screen, type ScreenProps } from "./Screen";

export function TabScreen({
  withBanner = false,
  ...screen
}: ScreenProps & { withBanner?: boolean }) {
  return (
    <Screen
      {...screen}
      right={<SettingsButton />}
      footer={useBanner(withBanner)}
      bottomBar={useBottomTabBarHeight()}
    />
  );
}
