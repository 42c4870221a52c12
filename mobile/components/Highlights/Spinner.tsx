import { Text } from "components/Text";
import { BLACK, WHITE } from "constants/theme";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { layout } from "styles/layout";

export function Spinner({ label }: { label: string }) {
  const still = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[layout.centred, styles.cover]}
    >
      {still ? (
        <Text>{`${label}…`}</Text>
      ) : (
        <ActivityIndicator aria-hidden size="large" color={WHITE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: BLACK },
});
