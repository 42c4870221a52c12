import type { SeasonDetail } from "@centrespot/core/records/league";
import { Footnote } from "components/Footnote";
import { Loaded } from "components/Loaded";
import { Message } from "components/Message";
import { Page } from "components/Screen/Page";
import { SectionHeading } from "components/Section";
import { BlocksSkeleton } from "components/Skeletons/shapes";
import { Switcher } from "components/Switcher";
import { AdjustmentNote } from "components/Teams/AdjustmentNote";
import { VENUES } from "constants/venues";
import type { Table } from "hooks/Seasons/useSeason";
import { View } from "react-native";
import { layout } from "styles/layout";
import { MatchdayStepper } from "./MatchdayStepper";
import { StandingsTable } from "./StandingsTable";
import { ZoneLegend } from "./Zones";

const VIEWS = [...VENUES, { value: "form", label: "Form" }] as const;

export function Standings({
  season,
  table,
}: {
  season: SeasonDetail;
  table: Table;
}) {
  const overall = table.view === "all";
  const zones = overall ? season.zones : [];
  return (
    <Page>
      <View style={layout.stack}>
        {season.hasLaterStages && <SectionHeading title="Regular season" />}
        <Switcher
          label="Matches counted"
          options={VIEWS}
          value={table.view}
          onChange={table.setView}
        />
        {season.lastMatchday > 1 && (
          <MatchdayStepper
            last={season.lastMatchday}
            matchday={table.matchday}
            onChange={table.setMatchday}
          />
        )}
        <Loaded
          remote={table.rows}
          skeleton={<BlocksSkeleton height={32} count={12} />}
        >
          {(rows) =>
            rows.length === 0 ? (
              <Message
                icon="list-outline"
                title="No Data"
                hint="This season has no table. Try its results."
              />
            ) : (
              <>
                <StandingsTable
                  rows={rows}
                  zones={zones}
                  showsForm={table.view === "form"}
                />
                <ZoneLegend zones={zones} />
                <View>
                  {season.adjustments
                    .filter(({ team }) =>
                      rows.some(
                        (row) => row.teamId === team.id && row.adjustment !== 0,
                      ),
                    )
                    .map((adjustment, index) => (
                      <AdjustmentNote key={index} {...adjustment} />
                    ))}
                  {overall && season.tieBreak === "head_to_head" && (
                    <Footnote>
                      Teams level on points are ranked head-to-head, once they
                      have met home and away.
                    </Footnote>
                  )}
                </View>
              </>
            )
          }
        </Loaded>
      </View>
    </Page>
  );
}
