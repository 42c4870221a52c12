import type { TeamRef } from "@centrespot/core/records/team";
import { Crest } from "components/Crest";
import { usePalette } from "contexts/SchemeContext";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";

export function TeamDisc({ team, size }: { team: TeamRef; size: number }) {
  const palette = usePalette();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.rule,
    backgroundColor: team.color ?? palette.surface,
  };
  return (
    <View style={[layout.centred, disc]}>
      <Crest url={team.crestUrl} size={size * 0.65} />
    </View>
  );
}
