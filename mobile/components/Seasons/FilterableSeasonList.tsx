import { foldedWords } from "@centrespot/core/names/fold";
import { matchesAllPrefixes } from "@centrespot/core/names/matchesAllPrefixes";
import type { League } from "@centrespot/core/records/league";
import { Message } from "components/Message";
import { QueryField } from "components/Search/QueryField";
import { SPACE } from "constants/theme";
import { useAnnouncement } from "hooks/useAnnouncement";
import { useColumn } from "hooks/useColumn";
import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import { counted } from "utils/words";
import { SeasonList, type SeasonWithLeague } from "./SeasonList";

// A shorter list is quicker to scroll than to filter.
const MIN_SEASON_COUNT_FOR_FILTER = 20;

function filterSeasons(seasons: SeasonWithLeague[], query: string) {
  const prefixes = foldedWords(query);
  if (prefixes.length === 0) return seasons;
  return seasons.filter(({ league, label }) => {
    const words = foldedWords(`${league.name} ${league.country} ${label}`);
    return matchesAllPrefixes(words, prefixes);
  });
}

export function FilterableSeasonList({
  leagues,
}: {
  leagues: readonly League[];
}) {
  const { gutter } = useColumn();
  const [filterText, setFilterText] = useState("");
  const query = useDeferredValue(filterText.trim());

  const allSeasons = leagues.flatMap((league) =>
    league.seasons.map((season) => ({ ...season, league })),
  );
  const matchingSeasons = filterSeasons(allSeasons, query);
  const hasFilterField =
    allSeasons.length >= MIN_SEASON_COUNT_FOR_FILTER || filterText !== "";
  useAnnouncement(query !== "" && counted(matchingSeasons.length, "season"));

  return (
    <>
      {hasFilterField && (
        <View
          style={{
            paddingHorizontal: gutter,
            paddingTop: SPACE.gap,
            paddingBottom: SPACE.inner,
          }}
        >
          <QueryField
            label="Find a season"
            placeholder="League, country or year"
            value={filterText}
            onChangeText={setFilterText}
            enterKeyHint="done"
          />
        </View>
      )}
      <SeasonList
        // Remounting resets the scroll offset for each query.
        key={query}
        seasons={matchingSeasons}
        empty={
          <Message
            icon="trophy-outline"
            title="No Data"
            hint={
              query === ""
                ? "No league has been published yet. Try again later."
                : "Try again with another league, country or year."
            }
          />
        }
      />
    </>
  );
}
