import type { Zone } from "@centrespot/core/records/league";
import { Text } from "components/Text";
import { RADIUS, SPACE, type Tone } from "constants/theme";
import { usePalette } from "contexts/SchemeContext";
import { StyleSheet, View } from "react-native";
import { layout } from "styles/layout";

const REWARD_TONES: Tone[] = ["link", "win", "inactive", "ink"];

function toneOf(zone: Zone, zones: readonly Zone[]): Tone {
  const isDrop = zone === zones.at(-1) && /releg/i.test(zone.name);
  return isDrop
    ? "alert"
    : (REWARD_TONES[zones.indexOf(zone) % REWARD_TONES.length] ?? "ink");
}

interface Props {
  text: string;
  zone: Zone | undefined;
  zones: readonly Zone[];
}

/** A table position, filled in when it lies in a zone. */
export function ZoneMark({ text, zone, zones }: Props) {
  const palette = usePalette();
  return (
    <Text
      size={14}
      weight="semibold"
      tone={zone ? "page" : "secondary"}
      align="center"
      fitted
      style={
        zone && [styles.mark, { backgroundColor: palette[toneOf(zone, zones)] }]
      }
    >
      {text}
    </Text>
  );
}

/** Gives each zone's positions too, so that nothing rests on telling colours apart. */
export function ZoneLegend({ zones }: { zones: readonly Zone[] }) {
  if (zones.length === 0) return null;
  return (
    <View style={styles.legend}>
      {zones.map((zone) => (
        <View key={zone.from} style={layout.row}>
          <View style={styles.range}>
            <ZoneMark
              text={
                zone.from === zone.to
                  ? `${zone.from}`
                  : `${zone.from}–${zone.to}`
              }
              zone={zone}
              zones={zones}
            />
          </View>
          <Text size={14} style={layout.fill}>
            {zone.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: RADIUS.badge, overflow: "hidden", paddingVertical: 1 },
  legend: { gap: SPACE.tight },
  range: { minWidth: 48 },
});
