import type { Highlight } from "@centrespot/core/records/highlight";
import { HighlightCard } from "components/Highlights/HighlightCard";
import { Loaded } from "components/Loaded";
import { Message } from "components/Message";
import { GroupedList } from "components/Screen/GroupedList";
import { Page } from "components/Screen/Page";
import { TabScreen } from "components/Screen/TabScreen";
import { HighlightsSkeleton } from "components/Skeletons/shapes";
import { useRuntime } from "contexts/RuntimeContext";
import { useHighlightFeed } from "hooks/Highlights/useHighlightFeed";
import { useToday } from "hooks/useToday";
import { dayHeading } from "utils/dates";
import { links, open } from "utils/links";
import { creditLine } from "utils/words";

export default function HighlightsRoute() {
  const { cache, queries } = useRuntime();
  const feed = useHighlightFeed();
  const today = useToday();

  function play(highlight: Highlight) {
    // The player then starts without a request of its own.
    cache.queryClient.setQueryData(
      queries.highlight(highlight.id).queryKey,
      highlight,
    );
    open(links.highlight(highlight.id));
  }

  return (
    <TabScreen title="Highlights" remotes={[feed.days]} withBanner>
      <Loaded
        remote={feed.days}
        skeleton={
          <Page>
            <HighlightsSkeleton />
          </Page>
        }
      >
        {(days) => (
          <GroupedList
            sections={days.map(([day, items]) => ({
              title: dayHeading(day, today),
              note: creditLine(items),
              items,
            }))}
            renderItem={(highlight) => (
              <HighlightCard highlight={highlight} onPlay={play} />
            )}
            empty={
              <Message
                icon="play-circle-outline"
                title="No Data"
                hint="No highlights have been published yet. Try again later."
              />
            }
            footer={feed.loadingMore ? <HighlightsSkeleton count={1} /> : null}
            onEndReached={() => void feed.loadMore()}
          />
        )}
      </Loaded>
    </TabScreen>
  );
}
