import { DURATION_MS, SPACE } from "constants/theme";
import { useColumn } from "hooks/useColumn";
import { Platform, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import type { Choice } from "types/Choice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// iOS has no trait for a tab, and would read it as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** Tabs between the pages of a screen or a panel. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Choice<Value>) {
  const styles = useStyles();
  const { narrow } = useColumn();
  const still = useReducedMotion();
  const share = 100 / options.length;
  const index = options.findIndex((option) => option.value === value);

  return (
    <View>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            label={option.label}
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[layout.fill, layout.centred]}
          >
            <Text
              size={narrow ? 16 : 18}
              weight="medium"
              tone={option.value === value ? "ink" : "inactive"}
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.75}
              fitted
              style={[styles.label, options.length < 3 && styles.roomy]}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
      <Animated.View
        style={[
          styles.underline,
          {
            width: `${share}%`,
            left: `${share * index}%`,
            transitionProperty: "left",
            transitionDuration: still ? 0 : DURATION_MS.transition,
          },
        ]}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  tabs: { flexDirection: "row" },
  label: { textTransform: "uppercase" },
  roomy: { paddingHorizontal: SPACE.inner },
  underline: {
    position: "absolute",
    bottom: 0,
    height: 2,
    backgroundColor: palette.ink,
  },
}));
