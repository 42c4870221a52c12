import { SPACE } from "constants/theme";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { title: string; onPress: () => void };
}

/** Stands where content would be, when there is none or it could not be had. */
export function Message({ icon, title, hint, action }: Props) {
  return (
    <View
      role="status"

      style={[layout.centred, styles.message]}
    >
      <Icon name={icon} size={36} tone="outline" />
      <Text size={20} weight="medium" align="center">
        {title}
      </Text>
      {!!hint && (
        <Text size={14} tone="secondary" align="center">
          {hint}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, gap: SPACE.tight, padding: SPACE.section },
  action: { minWidth: 120, marginTop: SPACE.gap },
});
