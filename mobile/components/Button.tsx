import { RADIUS, SPACE, type Tone } from "constants/theme";
import {
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Kind = "filled" | "outlined" | "destructive";

// Past this the icon gives way, and a long word shrinks instead of breaking.
const ROOMY_TEXT_SCALE = 1.4;

const TONES: Record<Kind | "disabled", Tone> = {
  filled: "page",
  outlined: "ink",
  destructive: "alert",
  disabled: "inactive",
};

interface Props {
  title: string;
  /** What a screen reader says, when the title alone is not enough. */
  label?: string;
  kind?: Kind;
  icon?: IconName;
  large?: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label,
  kind = "filled",
  icon,
  large,
  disabled,
  onPress,
  style,
}: Props) {
  const styles = useStyles();
  const crowded = useWindowDimensions().fontScale > ROOMY_TEXT_SCALE;
  const look = disabled ? "disabled" : kind;
  return (
    <Touchable
      label={label ?? title}
      disabled={disabled}
      onPress={onPress}
      style={[layout.row, styles.button, styles[look], style]}
    >
      {icon && !crowded && <Icon name={icon} tone={TONES[look]} />}
      <Text
        size={large ? 20 : 16}
        weight={large ? "bold" : "medium"}
        fitted={large}
        tone={TONES[look]}
        align="center"
        numberOfLines={title.split(" ").length}
        adjustsFontSizeToFit={crowded}
        style={layout.shrink}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  button: {
    justifyContent: "center",
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
  },
  filled: { backgroundColor: palette.ink, borderColor: palette.ink },
  outlined: { borderColor: palette.ink },
  destructive: { borderColor: palette.alert },
  disabled: { borderColor: palette.outline, borderStyle: "dashed" },
}));
