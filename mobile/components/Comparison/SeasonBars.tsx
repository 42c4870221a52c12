import type { TeamStats } from "@centrespot/core/records/teamStats";
import { TeamBars } from "components/Charts/TeamBars";
import { Credit } from "components/Footnote";
import { IconButton } from "components/IconButton";
import { Switcher } from "components/Switcher";
import { AdjustmentNote } from "components/Teams/AdjustmentNote";
import { View } from "react-native";
import { mapPair, SIDES, type Pair } from "utils/pair";
import { teamMetrics } from "utils/teamMetrics";
import { VENUES, type Venue } from "constants/venues";

interface Props {
  stats: Pair<TeamStats>;
  venue: Venue;
  onVenueChange: (venue: Venue) => void;
  onSwap: () => void;
}

export function SeasonBars({ stats, venue, onVenueChange, onSwap }: Props) {
  return (
    <>
      <TeamBars
        teams={mapPair(stats, ({ team }) => team)}
        metrics={teamMetrics(
          mapPair(stats, (team) => (venue === "all" ? team : team[venue])),
        )}
        control={
          <IconButton
            icon="swap-horizontal"
            size={20}
            label="Swap sides"
            onPress={onSwap}
          />
        }
      />
      <Switcher
        label="Matches counted"
        options={VENUES}
        value={venue}
        onChange={onVenueChange}
      />
      <View>
        {venue === "all" &&
          SIDES.map((side) => (
            <AdjustmentNote
              key={side}
              team={stats[side].team}
              points={stats[side].adjustment}
            />
          ))}
        <Credit sources={[stats.left.season, stats.right.season]} />
      </View>
    </>
  );
}
