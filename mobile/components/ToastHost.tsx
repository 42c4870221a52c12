import { TOAST_MS } from "constants/limits";
import { RADIUS, SPACE, TOUCH_TARGET } from "constants/theme";
import { useAnnouncement } from "hooks/useAnnouncement";
import { useColumn } from "hooks/useColumn";
import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { currentToast, dismissToast } from "services/toasts";
import { layout } from "styles/layout";
import { themed } from "styles/themed";
import { useStore } from "zustand";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Clear of the tab bar, and of a screen's own buttons.
const RAISED_BY = 80;

export function ToastHost() {
  const styles = useStyles();
  const toast = useStore(currentToast);
  const { gutter } = useColumn();
  const bottom = useSafeAreaInsets().bottom + RAISED_BY;
  useAnnouncement(toast && toast.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      role="alert"
      style={[
        layout.row,
        styles.toast,
        { left: gutter, right: gutter, bottom },
      ]}
    >
      <Text size={14} tone="page" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={layout.centred}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text weight="bold" tone="page">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  toast: {
    position: "absolute",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.card,
    backgroundColor: palette.ink,
  },
  message: { flex: 1, paddingVertical: SPACE.inner },
}));
