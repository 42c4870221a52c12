import { Page } from "components/Screen/Page";
import { TWO_TEAM_HEADER_HEIGHT } from "components/Teams/TwoTeamHeader";
import { BarsSkeleton, BlocksSkeleton } from "./shapes";

/** For any screen that sets two sides against each other. */
export function ComparisonSkeleton() {
  return (
    <Page>
      <BlocksSkeleton height={TWO_TEAM_HEADER_HEIGHT} count={2} />
      <BarsSkeleton />
    </Page>
  );
}
