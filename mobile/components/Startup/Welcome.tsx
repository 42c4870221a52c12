import { Button } from "components/Button";
import { Text } from "components/Text";
import { APP_NAME, TAGLINE } from "constants/brand";
import { SPACE } from "constants/theme";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { Mark } from "./Mark";

export function Welcome({ onStart }: { onStart: () => void }) {
  return (
    <SafeAreaView style={useSurfaces().page}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={[layout.centred, styles.identity]}>
          <Mark size={200} />
          <Text
            role="heading"
            size={36}
            weight="bold"
            fitted
            style={styles.name}
          >
            {APP_NAME}
          </Text>
          <Text size={20} tone="secondary" align="center">
            {TAGLINE}
          </Text>
        </View>
        <Button title="Start" large onPress={onStart} style={styles.start} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.section, padding: SPACE.section },
  identity: { flexGrow: 1 },
  name: {
    marginTop: SPACE.section,
    letterSpacing: 3,
    textTransform: "uppercase",
  },
  start: { alignSelf: "center", width: "100%", maxWidth: 400, minHeight: 56 },
});
