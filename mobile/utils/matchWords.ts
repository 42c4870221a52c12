import type { Match } from "@centrespot/core/records/match";
import { formatDay, formatSchedule } from "./dates";
import { dotted, spoken } from "./words";

/** An abandoned match may keep the score that it stopped at, which is not shown as a result. */
export function showsScore(match: Match): boolean {
  return (
    (match.status === "finished" || match.status === "live") &&
    match.homeScore !== null
  );
}

export function statusBadge({ status }: Match): string | null {
  if (status === "live") return "Live";
  return status === "postponed" ? "Postponed" : null;
}

export function roundName({ stage, matchday }: Match): string {
  return stage ?? `Matchday ${matchday}`;
}

export function finalStatus({ awarded }: Match): string {
  return awarded ? "Awarded" : "Full time";
}

export function playedOn({ kickoff, date }: Match): string | null {
  const moment = kickoff ?? date;
  return moment && formatDay(moment);
}

/** Only a match still to be played has a time to confirm. */
export function whenPlayed(match: Match): string | null {
  return match.status === "scheduled" || match.kickoff
    ? formatSchedule(match)
    : playedOn(match);
}

export function describeMatch(match: Match, caption?: string): string {
  const score = showsScore(match)
    ? `${match.homeScore}-${match.awayScore}`
    : "vs";
  return spoken(
    `${match.homeTeam.name} ${score} ${match.awayTeam.name}`,
    statusBadge(match) ?? whenPlayed(match),
    dotted(caption, match.note),
  );
}
