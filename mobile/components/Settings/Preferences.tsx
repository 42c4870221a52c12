import { Icon } from "components/Icon";
import { Switcher } from "components/Switcher";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { SPACE } from "constants/theme";
import { usePref } from "hooks/usePref";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { SwitchMark } from "./SwitchMark";

const HIDE_SCORES = "Hide scores on highlights";
const APPEARANCES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function Preferences() {
  const surfaces = useSurfaces();
  const [appearance, setAppearance] = usePref("appearance");
  const [hideScores, setHideScores] = usePref("hideScores");
  return (
    <>
      <Touchable
        role="switch"
        label={HIDE_SCORES}
        aria-checked={hideScores}
        onPress={() => setHideScores(!hideScores)}
        style={[styles.line, surfaces.ruleBelow]}
      >
        <Icon name="eye-off-outline" />
        <Text style={layout.fill}>{HIDE_SCORES}</Text>
        <SwitchMark on={hideScores} />
      </Touchable>
      <View style={styles.line}>
        <Icon name="contrast-outline" />
        <Text>Appearance</Text>
      </View>
      <Switcher
        label="Appearance"
        options={APPEARANCES}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    paddingVertical: SPACE.gap,
  },
});
