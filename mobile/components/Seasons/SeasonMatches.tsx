import type { Match } from "@centrespot/core/records/match";
import { MatchCard } from "components/Matches/MatchCard";
import { Message } from "components/Message";
import { GroupedList } from "components/Screen/GroupedList";
import { useToday } from "hooks/useToday";
import { fixtureSections, resultSections } from "utils/matchSections";
import { roundName } from "utils/matchWords";

interface Props {
  matches: readonly Match[];
}

export function Results({ matches }: Props) {
  return (
    <GroupedList
      sections={resultSections(matches)}
      renderItem={(match) => <MatchCard match={match} />}
      empty={
        <Message
          icon="football-outline"
          title="No Data"
          hint="No match has been played yet. Try the fixtures."
        />
      }
    />
  );
}

export function Fixtures({ matches }: Props) {
  return (
    <GroupedList
      sections={fixtureSections(matches, useToday())}
      renderItem={(match) => (
        <MatchCard match={match} caption={roundName(match)} />
      )}
      empty={
        <Message
          icon="calendar-outline"
          title="No Data"
          hint="No match is left to play. Try the results."
        />
      }
    />
  );
}
