import type { Match } from "@centrespot/core/records/match";
import { formatDay, formatSchedule } from "./dates";
import { spoken } from "./words";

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

/** The two lines beside a card's teams: when it is, and then its caption or how it ended. */
export function cardLines(match: Match, caption?: string) {
  const finished = match.status === "finished";
  return {
    when: finished ? playedOn(match) : formatSchedule(match),
    footing:
      finished && (match.awarded || !caption) ? finalStatus(match) : caption,
  };
}

/** Reads as the results do on the radio: "Alder 1, Birch 0". */
export function describeMatch(
  match: Match,
  { when, footing } = cardLines(match),
): string {
  const sides = (["home", "away"] as const).map((side) => {
    const { name } = match[`${side}Team`];
    return showsScore(match) ? `${name} ${match[`${side}Score`]}` : name;
  });
  return spoken(...sides, statusBadge(match) ?? when, footing, match.note);
}
