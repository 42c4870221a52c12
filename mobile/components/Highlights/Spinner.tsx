import { BLACK, WHITE } from "constants/theme";
import { ActivityIndicator, StyleSheet } from "react-native";

export function Spinner({ label }: { label: string }) {
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      size="large"
      color={WHITE}
      style={styles.cover}
    />
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: BLACK },
});
