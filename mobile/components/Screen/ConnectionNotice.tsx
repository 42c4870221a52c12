import { Icon } from "components/Icon";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { SPACE } from "constants/theme";
import { useIsFocused } from "expo-router";
import { useAnnouncement } from "hooks/useAnnouncement";
import { useColumn } from "hooks/useColumn";
import { useOnline } from "hooks/useOnline";
import { View } from "react-native";
import { layout } from "styles/layout";
import { themed } from "styles/themed";

const OFFLINE = "Offline – showing saved data";
const STALE = "Can't reach server – showing saved data";

interface Props {
  /** Whether the screen shows an older copy because a refresh failed. */
  stale: boolean;
  retrying: boolean;
  onRetry: () => void;
}

export function ConnectionNotice({ stale, retrying, onRetry }: Props) {
  const styles = useStyles();
  const online = useOnline();
  const { gutter } = useColumn();
  const strip = [layout.row, { paddingHorizontal: gutter }];
  const notice = online ? stale && STALE : OFFLINE;
  useAnnouncement(useIsFocused() && notice);

  if (!online) {
    return (
      <View role="alert" style={[strip, styles.offline]}>
        <Icon name="cloud-offline-outline" size={16} tone="page" />
        <Text size={14} tone="page" style={layout.shrink}>
          {OFFLINE}
        </Text>
      </View>
    );
  }
  if (!stale) return null;
  return (
    <View role="alert" style={[strip, styles.stale]}>
      <Icon name="alert-circle-outline" size={16} tone="alert" />
      <Text size={14} style={layout.fill}>
        {STALE}
      </Text>
      <Touchable
        label="Retry"
        disabled={retrying}
        onPress={onRetry}
        style={layout.centred}
      >
        <Text size={14} weight="medium" tone={retrying ? "inactive" : "link"}>
          {retrying ? "Retrying…" : "Retry"}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themed((palette) => ({
  offline: {
    justifyContent: "center",
    paddingVertical: SPACE.tight,
    backgroundColor: palette.ink,
  },
  stale: { backgroundColor: palette.surface },
}));
