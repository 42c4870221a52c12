import type { TeamRef } from "@centrespot/core/records/team";
import { PositionChart } from "components/Charts/PositionChart";
import { Credit } from "components/Footnote";
import { Loaded } from "components/Loaded";
import { MatchCard } from "components/Matches/MatchCard";
import { Section } from "components/Section";
import { BlocksSkeleton } from "components/Skeletons/shapes";
import type { Comparison } from "hooks/Comparison/useComparison";
import { useToday } from "hooks/useToday";
import { nextMeeting } from "utils/matchSections";
import type { Pair } from "utils/pair";
import { placesOf } from "utils/positions";
import { ForecastPanel } from "./ForecastPanel";
import { HeadToHead } from "./HeadToHead";
import { LastFive } from "./LastFive";

interface Props {
  teams: Pair<TeamRef>;
  comparison: Comparison;
}

/** Everything beneath the bars. Each section loads, and fails, on its own. */
export function ComparisonSections({
  teams,
  comparison: { shown, meetings, forecast },
}: Props) {
  const stats = shown.data;
  const next = nextMeeting(meetings.data ?? [], useToday());
  const hasPositions =
    stats &&
    [stats.left, stats.right].some((team) => placesOf(team).length > 1);

  return (
    <>
      {stats && <LastFive stats={stats} />}
      <Section title="Head-to-head">
        <Loaded remote={meetings} skeleton={<BlocksSkeleton height={160} />}>
          {(matches) => (
            <>
              <HeadToHead teams={teams} meetings={matches} />
              <Credit sources={matches.map(({ season }) => season)} />
            </>
          )}
        </Loaded>
      </Section>
      {next && (
        <Section title="Next meeting">
          <MatchCard
            match={next}
            caption={next.season.leagueName}
            opens="match"
          />
        </Section>
      )}
      <Section title="Forecast">
        <Loaded remote={forecast} skeleton={<BlocksSkeleton height={280} />}>
          {(chances) => <ForecastPanel teams={teams} forecast={chances} />}
        </Loaded>
      </Section>
      {hasPositions && (
        <Section title="Position by matchday">
          <PositionChart stats={stats} />
        </Section>
      )}
    </>
  );
}
