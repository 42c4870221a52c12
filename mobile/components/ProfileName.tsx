import { SPACE } from "constants/theme";
import { StyleSheet } from "react-native";
import { Text } from "./Text";

export function ProfileName({ name }: { name: string }) {
  return (
    <Text
      role="heading"
      size={28}
      weight="semibold"
      align="center"
      fitted
      style={styles.name}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: {
    marginTop: SPACE.inner,
    letterSpacing: 1.5,
    textTransform: "uppercase",
  },
});
