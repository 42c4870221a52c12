import { RADIUS, SPACE } from "constants/theme";
import { View } from "react-native";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import type { Choice } from "types/Choice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Picks how the content beneath it is counted or shown. */
export function Switcher<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Choice<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <View
            style={[
              layout.centred,
              styles.thumb,
              option.value === value && styles.chosen,
            ]}
          >
            <Text
              size={14}
              weight="medium"
              tone={option.value === value ? "page" : "secondary"}
              align="center"
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADIUS.panel,
    backgroundColor: palette.surface,
  },
  option: { flex: 1, padding: SPACE.tight },
  thumb: { flexGrow: 1, borderRadius: RADIUS.card },
  chosen: { backgroundColor: palette.ink },
}));
