import { FONTS, MAX_TEXT_SCALE } from "constants/fonts";
import { RADIUS, SPACE, TOUCH_TARGET } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import type { ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { ErrorText } from "./ErrorText";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  /** A button beside the input. */
  action?: ReactNode;
}

export function Field({ label, error, action, ...input }: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Text size={14} weight="medium" tone="secondary">
        {label}
      </Text>
      <View style={layout.row}>
        <View style={styles.box}>
          <TextInput
            aria-label={label}
            placeholderTextColor={palette.inactive}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.flowing}
            style={[styles.input, !!error && styles.invalid]}
            {...input}
          />
          {input.value !== "" && (
            <View style={styles.clear}>
              <IconButton
                icon="close-circle"
                label="Clear text"
                size={20}
                tone="inactive"
                onPress={() => input.onChangeText("")}
              />
            </View>
          )}
        </View>
        {action}
      </View>
      {!!error && <ErrorText>{error}</ErrorText>}
    </View>
  );
}

const useStyles = themed((palette) => ({
  field: { gap: SPACE.tight },
  box: { flex: 1, justifyContent: "center" },
  input: {
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.gap,
    paddingRight: TOUCH_TARGET,
    paddingVertical: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
    color: palette.ink,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  invalid: { borderColor: palette.alert },
  clear: { position: "absolute", right: 0 },
}));
