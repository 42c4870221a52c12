import { Button } from "components/Button";
import { ErrorText } from "components/ErrorText";
import { Panel } from "components/Panel";
import { RADIUS, SPACE } from "constants/theme";
import { StyleSheet, View } from "react-native";
import type { PickedTeam } from "services/slots";
import { layout } from "styles/layout";
import { links, open } from "utils/links";
import type { Pair, Side } from "utils/pair";
import { Slot } from "./Slot";

interface Props {
  teams: Pair<PickedTeam | null>;
  onFind: (side: Side) => void;
  onClear: (side: Side) => void;
}

export function FaceOff({ teams: { left, right }, ...actions }: Props) {
  const sameTeam = left !== null && left.id === right?.id;
  const link =
    left && right && !sameTeam ? links.comparison(left.id, right.id) : null;
  return (
    <Panel style={[layout.stack, styles.panel]}>
      <View style={styles.slots}>
        <Slot side="left" team={left} {...actions} />
        <Button
          title="VS"
          large
          disabled={!link}
          onPress={() => link && open(link)}
          style={styles.versus}
        />
        <Slot side="right" team={right} {...actions} />
      </View>
      {sameTeam && (
        <ErrorText align="center">Pick two different teams</ErrorText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACE.gap },
  slots: { flexDirection: "row" },
  versus: {
    width: 60,
    height: 60,
    marginTop: 30,
    paddingHorizontal: 0,
    borderRadius: RADIUS.pill,
  },
});
