import { HighlightPlayer } from "components/Highlights/HighlightPlayer";
import { Spinner } from "components/Highlights/Spinner";
import { Loaded } from "components/Loaded";
import { DetailScreen } from "components/Screen/DetailScreen";
import { useRuntime } from "contexts/RuntimeContext";
import { SchemeContext } from "contexts/SchemeContext";
import { useLocalSearchParams } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useSpoilerFree } from "hooks/Highlights/useSpoilerFree";
import { useRemote } from "hooks/useRemote";
import { useEffect } from "react";

export default function HighlightRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queries, ads } = useRuntime();
  const highlight = useRemote(queries.highlight(id));
  const spoilerFree = useSpoilerFree();
  useEffect(() => ads?.holdForVideo(), [ads]);

  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <DetailScreen
        title={
          highlight.data ? spoilerFree(highlight.data).title : "Highlights"
        }
      >
        <Loaded remote={highlight} skeleton={<Spinner label="Loading" />}>
          {({ videoUrl }) => (
            <HighlightPlayer key={videoUrl} videoUrl={videoUrl} />
          )}
        </Loaded>
      </DetailScreen>
    </SchemeContext>
  );
}
