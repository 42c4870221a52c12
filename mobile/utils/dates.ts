import type { Match } from "@centrespot/core/records/match";
import dayjs from "dayjs";

/** An instant, shown in the device's zone, or a plain day, which no zone shifts. */
type Moment = string | number;
type Schedule = Pick<Match, "kickoff" | "date">;

const TIME_TBC = "Time TBC";

export function calendarDay(moment: Moment): string {
  return dayjs(moment).format("YYYY-MM-DD");
}

export function formatDay(moment: Moment): string {
  const day = dayjs(moment);
  return day.format(
    day.year() === dayjs().year() ? "ddd D MMM" : "ddd D MMM YYYY",
  );
}

export function formatTime(moment: Moment): string {
  return dayjs(moment).format("HH:mm");
}

export function dayHeading(day: string, today: string): string {
  const nearby = ["Yesterday", "Today", "Tomorrow"];
  return (
    nearby[Math.round(dayjs(day).diff(today, "day", true)) + 1] ??
    formatDay(day)
  );
}

export function formatSchedule({ kickoff, date }: Schedule): string {
  if (kickoff) return `${formatDay(kickoff)} · ${formatTime(kickoff)}`;
  return date ? `${formatDay(date)} · ${TIME_TBC}` : TIME_TBC;
}

export function formatBirthDate(birthDate: string): string {
  return dayjs(birthDate).format("D MMMM YYYY");
}

export function ageOn(day: string, birthDate: string): number {
  return dayjs(day).diff(birthDate, "year");
}

export function formatDuration(seconds: number): string {
  const clock = new Date(seconds * 1000).toISOString().slice(11, 19);
  return clock.replace(/^(00:)?0?/, "");
}
