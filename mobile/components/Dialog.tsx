import { RADIUS, SCRIM, SPACE } from "constants/theme";
import type { PropsWithChildren } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { Button } from "./Button";
import { Text } from "./Text";

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open while mounted. A tap outside does nothing, so typed text is never lost by accident. */
export function Dialog({
  title,
  message,
  confirmTitle,
  cancelTitle = "Cancel",
  destructive,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={still ? "none" : "fade"}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.stage}
        >
          <View style={[layout.stack, styles.dialog]}>
            <Text role="heading" size={24} weight="medium" align="center">
              {title}
            </Text>
            <Text size={14} tone="secondary" align="center">
              {message}
            </Text>
            {children}
            <View style={layout.columns}>
              <Button
                title={cancelTitle}
                kind="outlined"
                onPress={onCancel}
                style={styles.pill}
              />
              <Button
                title={confirmTitle}
                kind={destructive ? "destructive" : "filled"}
                onPress={onConfirm}
                style={styles.pill}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: SCRIM },
  stage: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.section,
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    padding: SPACE.section,
    borderRadius: RADIUS.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
  pill: { flex: 1, marginTop: SPACE.tight, borderRadius: RADIUS.pill },
}));
