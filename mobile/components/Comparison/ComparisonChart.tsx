import type { TeamStats } from "@centrespot/core/records/teamStats";
import { Deferred } from "components/Deferred";
import { Footnote } from "components/Footnote";
import { Loaded } from "components/Loaded";
import { Message } from "components/Message";
import { Page } from "components/Screen/Page";
import { BarsSkeleton } from "components/Skeletons/shapes";
import { TwoTeamHeader } from "components/Teams/TwoTeamHeader";
import type { Venue } from "constants/venues";
import type { Comparison } from "hooks/Comparison/useComparison";
import { useState } from "react";
import { View } from "react-native";
import { layout } from "styles/layout";
import { formatDay, formatTime } from "utils/dates";
import { mapPair, type Pair, type Side } from "utils/pair";
import { ComparisonSections } from "./ComparisonSections";
import { SeasonBars } from "./SeasonBars";
import { SeasonPickers } from "./SeasonPickers";

interface Props {
  comparison: Comparison;
  current: Pair<TeamStats>;
  seasonIds: Pair<string | undefined>;
  onChooseSeason: (side: Side, seasonId: string | undefined) => void;
  onSwap: () => void;
}

export function ComparisonChart({
  comparison,
  current,
  seasonIds,
  onChooseSeason,
  onSwap,
}: Props) {
  const [venue, setVenue] = useState<Venue>("all");
  const { shown } = comparison;
  const teams = mapPair(current, ({ team }) => team);
  if (comparison.sameTeam) {
    return (
      <Message
        icon="stats-chart-outline"
        title="Pick two different teams"
        hint={`Both sides are ${teams.left.name}.`}
      />
    );
  }

  return (
    <Page>
      <View style={layout.stack}>
        <TwoTeamHeader teams={teams} />
        <SeasonPickers
          current={current}
          shown={shown.data}
          seasonIds={seasonIds}
          onChoose={onChooseSeason}
        />
        {shown.data && shown.problem && (
          <Footnote>{`Figures from ${formatDay(shown.fetchedAt)}, ${formatTime(shown.fetchedAt)}`}</Footnote>
        )}
        <Loaded remote={shown} skeleton={<BarsSkeleton />}>
          {(stats) => (
            <SeasonBars
              stats={stats}
              venue={venue}
              onVenueChange={setVenue}
              onSwap={onSwap}
            />
          )}
        </Loaded>
      </View>
      <Deferred>
        <ComparisonSections teams={teams} comparison={comparison} />
      </Deferred>
    </Page>
  );
}
