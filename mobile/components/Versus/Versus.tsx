import { Page } from "components/Screen/Page";
import { TabScreen } from "components/Screen/TabScreen";
import { APP_NAME } from "constants/brand";
import { useRuntime } from "contexts/RuntimeContext";
import { useTeamPicker } from "hooks/Comparison/useTeamPicker";
import { useRemote } from "hooks/useRemote";
import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";
import { SavedComparisons } from "./SavedComparisons";
import { Suggestions } from "./Suggestions";
import { TeamPicker } from "./TeamPicker";

export function Versus() {
  const runtime = useRuntime();
  const picker = useTeamPicker();
  const followed = useStore(runtime.followed.rows);
  const suggested = useRemote(
    followed.length > 0
      ? runtime.queries.nextMatches(followed.map(({ id }) => id))
      : runtime.queries.featuredMatches(),
  );

  const page = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  // A team can be picked from far down the page, so bring its slot back into view.
  useEffect(
    () => page.current?.scrollTo({ y: 0, animated }),
    [picker.teams, animated],
  );

  return (
    <TabScreen title={APP_NAME} remotes={[suggested]}>
      <Page ref={page}>
        <TeamPicker
          picker={picker}
          scrollTo={(y) => page.current?.scrollTo({ y, animated })}
        />
        <SavedComparisons />
        <Suggestions
          followed={followed}
          matches={suggested}
          onPick={(team) => picker.fill(picker.nextSide, team)}
        />
      </Page>
    </TabScreen>
  );
}
