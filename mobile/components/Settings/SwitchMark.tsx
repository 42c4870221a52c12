import { RADIUS } from "constants/theme";
import { View } from "react-native";
import { themed } from "styles/themed";

/** Only the picture of a switch: the whole row around it is the control. */
export function SwitchMark({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    width: 44,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  on: { alignItems: "flex-end", backgroundColor: palette.ink },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.page,
  },
}));
