import { ProblemMessage } from "components/ProblemMessage";
import { DetailScreen } from "components/Screen/DetailScreen";
import { Page } from "components/Screen/Page";
import { InAppBrowser } from "components/Settings/InAppBrowser";
import { BlocksSkeleton } from "components/Skeletons/shapes";
import { useRuntime } from "contexts/RuntimeContext";
import { useScheme } from "contexts/SchemeContext";
import { useRemote } from "hooks/useRemote";
import { StyleSheet, View } from "react-native";
import { useSurfaces } from "styles/surfaces";

export default function PolicyRoute() {
  const { policyPage, queries } = useRuntime();
  const surfaces = useSurfaces();
  const url = policyPage(useScheme());
  // Requested in parallel with the page, so that a failure shows the app's message instead of a browser error.
  const health = useRemote(queries.health());
  const isLoading = !health.data && !health.problem;

  return (
    <DetailScreen title="Policy">
      {health.problem ? (
        <ProblemMessage
          problem={health.problem}
          onRetry={() => void health.refresh()}
        />
      ) : (
        <InAppBrowser title="Privacy policy" url={url} />
      )}
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, surfaces.page]}>
          <Page>
            <BlocksSkeleton height={96} count={4} />
          </Page>
        </View>
      )}
    </DetailScreen>
  );
}
