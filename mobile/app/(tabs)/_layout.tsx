import { Frost } from "components/Frost";
import { Icon } from "components/Icon";
import { Text } from "components/Text";
import { BAR_HEIGHT } from "constants/theme";
import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TABS = [
  { route: "index", title: "VS", icon: "football" },
  { route: "highlights", title: "Highlights", icon: "play-circle" },
  { route: "leagues", title: "Leagues", icon: "trophy" },
  { route: "players", title: "Players", icon: "person" },
] as const;

export default function TabsLayout() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          position: "absolute",
          height: BAR_HEIGHT + insets.bottom,
          elevation: 0,
        },
        tabBarBackground: () => <Frost />,
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                tone={focused ? "ink" : "inactive"}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                size={12}
                weight={focused ? "medium" : "regular"}
                tone={focused ? "ink" : "inactive"}
                fitted
              >
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
