import type { Match } from "@centrespot/core/records/match";
import { groupBy } from "@centrespot/core/rules/collections";
import { calendarDay, dayHeading } from "./dates";
import type { Section } from "./sections";
import { dotted } from "./words";

/** The match's day on the device's calendar. */
function dayOf({ kickoff, date }: Match): string | null {
  return kickoff ? calendarDay(kickoff) : date;
}

/** Takes results in order of play, and puts the latest stage and matchday first. */
export function resultSections(results: readonly Match[]): Section<Match>[] {
  const stages = [...groupBy(results, ({ stage }) => stage)].reverse();
  return stages.flatMap(([stage, matches]) => {
    const matchdays = [...groupBy(matches, ({ matchday }) => matchday)].sort(
      ([a], [b]) => b - a,
    );
    const numbered = !stage || matchdays.length > 1;
    return matchdays.map(([matchday, items]) => ({
      title: dotted(stage, numbered && `Matchday ${matchday}`),
      items,
    }));
  });
}

/** Live matches, then day by day, then those with no day to look forward to. */
export function fixtureSections(
  fixtures: readonly Match[],
  today: string,
): Section<Match>[] {
  const withStatus = (wanted: Match["status"]) =>
    fixtures.filter(({ status }) => status === wanted);
  const scheduled = withStatus("scheduled");
  const days = [...groupBy(scheduled, dayOf)]
    .flatMap(([day, items]) => (day ? [{ day, items }] : []))
    .sort((a, b) => (a.day < b.day ? -1 : 1));

  return [
    { title: "Live now", items: withStatus("live") },
    ...days.map(({ day, items }) => ({ title: dayHeading(day, today), items })),
    {
      title: "To be arranged",
      items: [
        ...withStatus("postponed"),
        ...scheduled.filter(({ kickoff, date }) => !kickoff && !date),
      ],
    },
  ];
}

/** Takes meetings newest first. A fixture whose day has passed with no result is not to come. */
export function nextMeeting<M extends Match>(
  meetings: readonly M[],
  today: string,
): M | undefined {
  return meetings
    .filter(
      (match) =>
        match.status === "live" ||
        (match.status === "scheduled" && (dayOf(match) ?? today) >= today),
    )
    .pop();
}
