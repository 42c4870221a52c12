import { Loaded } from "components/Loaded";
import { Message } from "components/Message";
import { RowsSkeleton } from "components/Skeletons/shapes";
import type { Search } from "hooks/Search/useSearch";
import { useAnnouncement } from "hooks/useAnnouncement";
import type { ReactElement } from "react";
import { View } from "react-native";
import { counted } from "utils/words";

interface Props<Found> {
  search: Search<Found>;
  renderResult: (found: Found) => ReactElement;
}

export function SearchResults<Found>({
  search: { results },
  renderResult,
}: Props<Found>) {
  const count = results?.data?.length;
  useAnnouncement(
    count !== undefined && (count === 0 ? "No Data" : counted(count, "result")),
  );

  if (!results) return null;
  return (
    <View>
      <Loaded remote={results} skeleton={<RowsSkeleton count={3} />}>
        {(found) =>
          found.length > 0 ? (
            found.map(renderResult)
          ) : (
            <Message
              icon="search-outline"
              title="No Data"
              hint="Try again with another spelling or a shorter name."
            />
          )
        }
      </Loaded>
    </View>
  );
}
