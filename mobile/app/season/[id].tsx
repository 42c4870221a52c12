import { Credit } from "components/Footnote";
import { Loaded } from "components/Loaded";
import { DetailScreen } from "components/Screen/DetailScreen";
import { KeptPage } from "components/Screen/KeptPage";
import { Page } from "components/Screen/Page";
import { SeasonLeaders } from "components/Seasons/SeasonLeaders";
import { Fixtures, Results } from "components/Seasons/SeasonMatches";
import { Standings } from "components/Seasons/Standings";
import { Segments } from "components/Segments";
import { MatchesSkeleton, RowsSkeleton } from "components/Skeletons/shapes";
import { SPACE } from "constants/theme";
import { useLocalSearchParams } from "expo-router";
import { useSeason, type SeasonPage } from "hooks/Seasons/useSeason";
import { useColumn } from "hooks/useColumn";
import { useState } from "react";
import { View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";

const PAGES = [
  { value: "standings", label: "Standings" },
  { value: "results", label: "Results" },
  { value: "fixtures", label: "Fixtures" },
  { value: "leaders", label: "Leaders" },
] as const;

const rowsSkeleton = (
  <Page>
    <RowsSkeleton />
  </Page>
);
const matchesSkeleton = (
  <Page>
    <MatchesSkeleton />
  </Page>
);

export default function SeasonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const surfaces = useSurfaces();
  const { gutter } = useColumn();
  const [page, setPage] = useState<SeasonPage>("standings");
  const { season, pages, table } = useSeason(id, page);
  const league = season.data?.league;

  return (
    <DetailScreen
      title={
        season.data
          ? `${season.data.league.name} ${season.data.label}`
          : "Season"
      }
      remotes={[season, pages[page]]}
      footer={
        !!league?.credit && (
          <View
            style={{ paddingHorizontal: gutter, paddingVertical: SPACE.tight }}
          >
            <Credit sources={[league]} />
          </View>
        )
      }
    >
      <View
        style={[
          surfaces.ruleBelow,
          { paddingHorizontal: gutter - SPACE.inner },
        ]}
      >
        <Segments
          label="Season pages"
          options={PAGES}
          value={page}
          onChange={setPage}
        />
      </View>
      <Loaded remote={season} skeleton={rowsSkeleton}>
        {(detail) => (
          <View style={layout.fill}>
            <KeptPage shown={page === "standings"}>
              <Standings season={detail} table={table} />
            </KeptPage>
            <KeptPage shown={page === "results"}>
              <Loaded remote={pages.results} skeleton={matchesSkeleton}>
                {(matches) => <Results matches={matches} />}
              </Loaded>
            </KeptPage>
            <KeptPage shown={page === "fixtures"}>
              <Loaded remote={pages.fixtures} skeleton={matchesSkeleton}>
                {(matches) => <Fixtures matches={matches} />}
              </Loaded>
            </KeptPage>
            <KeptPage shown={page === "leaders"}>
              <Loaded remote={pages.leaders} skeleton={rowsSkeleton}>
                {(leaders) => <SeasonLeaders leaders={leaders} />}
              </Loaded>
            </KeptPage>
          </View>
        )}
      </Loaded>
    </DetailScreen>
  );
}
