import type { MatchDetail } from "@centrespot/core/records/matchDetail";
import { TeamBars } from "components/Charts/TeamBars";
import { Deferred } from "components/Deferred";
import { Credit } from "components/Footnote";
import { Page } from "components/Screen/Page";
import { Section } from "components/Section";
import { matchMetrics } from "utils/matchMetrics";
import { Lineups } from "./Lineups";
import { NotAvailable } from "./NotAvailable";
import { Scoreboard } from "./Scoreboard";
import { Timeline } from "./Timeline";

export function MatchReport({ match }: { match: MatchDetail }) {
  const metrics = matchMetrics(match.stats);
  return (
    <Page>
      <Scoreboard match={match} />
      <Section title="Timeline">
        <Timeline match={match} />
      </Section>
      <Deferred>
        <Section title="Lineups">
          <Lineups match={match} />
        </Section>
        <Section title="Statistics">
          {metrics.length > 0 ? (
            <TeamBars
              teams={{ left: match.homeTeam, right: match.awayTeam }}
              metrics={metrics}
            />
          ) : (
            <NotAvailable />
          )}
        </Section>
        <Credit sources={[match.season]} />
      </Deferred>
    </Page>
  );
}
