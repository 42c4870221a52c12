import type { Zone } from "@centrespot/core/records/league";
import type { StandingRow } from "@centrespot/core/records/standing";
import { Crest } from "components/Crest";
import { Deferred } from "components/Deferred";
import { Panel } from "components/Panel";
import { FormMark } from "components/Teams/FormMarks";
import { Text } from "components/Text";
import { Touchable } from "components/Touchable";
import { SPACE, TOUCH_TARGET } from "constants/theme";
import { useColumn } from "hooks/useColumn";
import { StyleSheet, View } from "react-native";
import { useSurfaces } from "styles/surfaces";
import { links, open } from "utils/links";
import { counted, ordinal, signed, spoken } from "utils/words";
import { ZoneMark } from "./Zones";

const ROWS_ABOVE_THE_FOLD = 12;
const TALLIES = [
  { heading: "P", field: "played" },
  { heading: "W", field: "won" },
  { heading: "D", field: "drawn" },
  { heading: "L", field: "lost" },
] as const;

interface Props {
  rows: readonly StandingRow[];
  zones: readonly Zone[];
  /** Shows each team's last five in place of its tallies. */
  showsForm: boolean;
}

export function StandingsTable({ rows, zones, showsForm }: Props) {
  const lines = rows.map((row) => (
    <Line key={row.teamId} row={row} zones={zones} showsForm={showsForm} />
  ));
  return (
    <Panel>
      <View aria-hidden style={[styles.line, styles.headings]}>
        <Heading text="#" column="rank" />
        <Heading text="Team" column="name" />
        {showsForm ? (
          <Heading text="Last five" column="form" />
        ) : (
          TALLIES.map(({ heading }) => (
            <Heading key={heading} text={heading} column="tally" />
          ))
        )}
        <Heading text="GD" column="total" />
        <Heading text="Pts" column="total" />
      </View>
      {lines.slice(0, ROWS_ABOVE_THE_FOLD)}
      <Deferred>{lines.slice(ROWS_ABOVE_THE_FOLD)}</Deferred>
    </Panel>
  );
}

function Heading({
  text,
  column,
}: {
  text: string;
  column: "rank" | "name" | "form" | "tally" | "total";
}) {
  return (
    <Text
      size={12}
      weight="medium"
      tone="secondary"
      fitted
      style={styles[column]}
    >
      {text}
    </Text>
  );
}

function Line({
  row,
  zones,
  showsForm,
}: Omit<Props, "rows"> & { row: StandingRow }) {
  const surfaces = useSurfaces();
  const { narrow } = useColumn();
  const zone = zones.find(
    ({ from, to }) => from <= row.position && row.position <= to,
  );
  const goalDifference = signed(row.goalsFor - row.goalsAgainst);
  const label = spoken(
    ordinal(row.position),
    row.team.name,
    ...TALLIES.map(({ field }) => `${field} ${row[field]}`),
    `goal difference ${goalDifference}`,
    counted(row.points, "point"),
    zone?.name,
    showsForm && `form ${row.form.join(" ")}`,
  );

  return (
    <View style={surfaces.ruleAbove}>
      <View aria-hidden style={[styles.line, styles.cells]}>
        <View style={styles.rank}>
          <ZoneMark text={String(row.position)} zone={zone} zones={zones} />
        </View>
        <Crest url={row.team.crestUrl} size={narrow ? 20 : 28} />
        <Text
          size={narrow ? 12 : 14}
          numberOfLines={2}
          fitted
          style={styles.name}
        >
          {row.team.name}
          {row.adjustment !== 0 && " *"}
        </Text>
        {showsForm ? (
          <View style={[styles.form, styles.marks]}>
            {row.form.map((outcome, index) => (
              <FormMark key={index} outcome={outcome} small />
            ))}
          </View>
        ) : (
          TALLIES.map(({ field }) => (
            <Text key={field} size={14} fitted style={styles.tally}>
              {row[field]}
            </Text>
          ))
        )}
        <Text size={14} fitted style={styles.total}>
          {goalDifference}
        </Text>
        <Text size={14} weight="bold" fitted style={styles.total}>
          {row.points}
        </Text>
      </View>
      {/* The cells mean nothing without their headings, so a control over them says the row in words. */}
      <Touchable
        label={label}
        onPress={() => open(links.team(row.teamId))}
        style={StyleSheet.absoluteFill}
        pressedStyle={[surfaces.page, styles.veil]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 6,
    paddingRight: 10,
  },
  cells: { minHeight: TOUCH_TARGET },
  veil: { opacity: 0.45 },
  headings: { paddingVertical: SPACE.inner },
  rank: { width: 22, marginRight: 6, textAlign: "center" },
  name: { flex: 1, paddingLeft: 6 },
  tally: { width: "7.5%", textAlign: "right" },
  total: { width: "9.5%", textAlign: "right" },
  form: { width: 88, textAlign: "center" },
  marks: { flexDirection: "row", gap: 2 },
});
