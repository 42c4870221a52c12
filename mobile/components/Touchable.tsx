import { TOUCH_TARGET } from "constants/theme";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

interface Props extends Omit<PressableProps, "style"> {
  /** Holds the words on show, in their order, so that voice control finds them. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: named, large enough for a thumb, and fading when pressed. */
export function Touchable({
  label,
  role = "button",
  style,
  pressedStyle = styles.pressed,
  ...rest
}: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.55 },
});
