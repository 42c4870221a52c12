import { Text } from "components/Text";
import { SPACE } from "constants/theme";
import { themed } from "styles/themed";

/** A labelled band between a panel's rows. */
export function Divider({ text }: { text: string }) {
  return (
    <Text
      size={12}
      weight="medium"
      tone="secondary"
      align="center"
      style={useStyles().divider}
    >
      {text}
    </Text>
  );
}

const useStyles = themed((palette) => ({
  divider: {
    padding: SPACE.tight,
    backgroundColor: palette.surface,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
}));
