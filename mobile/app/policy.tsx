import { Loaded } from "components/Loaded";
import { DetailScreen } from "components/Screen/DetailScreen";
import { Page } from "components/Screen/Page";
import { InAppBrowser } from "components/Settings/InAppBrowser";
import { BlocksSkeleton } from "components/Skeletons/shapes";
import { useRuntime } from "contexts/RuntimeContext";
import { useScheme } from "contexts/SchemeContext";
import { useRemote } from "hooks/useRemote";

export default function PolicyRoute() {
  const { policyPage, queries } = useRuntime();
  const url = policyPage(useScheme());
  // Asked first, so that a failure gets the app's own message and not a browser's.
  const service = useRemote(queries.health());
  return (
    <DetailScreen title="Policy">
      <Loaded
        remote={service.problem ? { ...service, data: undefined } : service}
        skeleton={
          <Page>
            <BlocksSkeleton height={96} count={4} />
          </Page>
        }
      >
        {() => <InAppBrowser title="Privacy policy" url={url} />}
      </Loaded>
    </DetailScreen>
  );
}
