import { DateTime } from "luxon";
import type { DateOrder } from "../../options";
import { BadCell, tidy, type Cell } from "./cell";

/** An ISO day and, where the cell has one, an ISO time. */
export interface Moment {
  day: string;
  clock?: string;
}

const FIRST_YEAR = 1800;
const LAST_YEAR = 2099;
const IN_UTC = { zone: "utc", locale: "en-US" };

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const WITH_MONTH_NAME = ["d MMM yy", "d MMMM yy", "MMM d yy", "MMMM d yy"];
const TIME_AFTER_DAY = /(?:T|,? )(\d\d?:\d\d.*)$/;
const TIME =
  /^(?<hour>\d\d?)(?:[:.h](?<minute>[0-5]\d)(?<seconds>:[0-5]\d(?:\.\d+)?)?)? ?(?:(?<half>[ap])\.?m\.?)? ?(?<utc>z|utc|gmt)?(?<offset>[+-](?:(?:0\d|1[0-4])(?::?[0-5]\d)?|(?<=[ct].)\d(?::[0-5]\d)?))?$/;

function splitMoment(text: string) {
  const [day = "", time] = text
    .normalize("NFKC")
    .replace(WEEKDAY, "")
    .split(TIME_AFTER_DAY);
  return { day, time };
}

/** The order that a column's own dates prove, as 25/03/2026 proves day first. */
export function provenDateOrder(
  column: Iterable<string>,
): DateOrder | undefined {
  const proven = new Set<DateOrder>();
  for (const cell of column) {
    const [, first, second] = YEAR_LAST.exec(splitMoment(tidy(cell)).day) ?? [];
    if (Number(first) > 12) proven.add("dmy");
    if (Number(second) > 12) proven.add("mdy");
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

function parseYearLast([, a, b, year]: string[], order?: DateOrder) {
  const dmy = DateTime.fromFormat(`${a} ${b} ${year}`, "d M yy", IN_UTC);
  const mdy = DateTime.fromFormat(`${a} ${b} ${year}`, "M d yy", IN_UTC);
  if (order) return { dmy, mdy }[order];
  if (dmy.equals(mdy) || (!dmy.isValid && !mdy.isValid)) return dmy;
  throw new BadCell(
    "is in a column whose dates do not settle whether the day or the month comes first. Pass --date-order dmy or --date-order mdy.",
  );
}

function parseDay(text: string, order?: DateOrder): DateTime | undefined {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    const [year, month, day] = yearFirst.slice(1).filter(Boolean).map(Number);
    return DateTime.fromObject({ year, month, day }, IN_UTC);
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) return parseYearLast(yearLast, order);
  const words = text
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=\bsep)t\b/gi, "")
    .replace(/[-/., ]+/g, " ");
  return WITH_MONTH_NAME.map((format) =>
    DateTime.fromFormat(words, format, IN_UTC),
  ).find((date) => date.isValid);
}

function readDay(text: string, order?: DateOrder): string {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    throw new BadCell(
      "is a spreadsheet's serial number, not a date. Format the column as dates and save it again.",
    );
  }
  const date = parseDay(text, order);
  const day = date?.toISODate();
  if (date && day && date.year >= FIRST_YEAR && date.year <= LAST_YEAR) {
    return day;
  }
  throw new BadCell("is not a date. Write it like 2026-03-14.");
}

/** An ISO time, from "15:00", "15.00", "3 pm", "15:00+01:00" or "15:00 UTC+1". */
export const clock: Cell<string> = (text) => {
  const { hour, minute, seconds, half, utc, offset } =
    TIME.exec(text.normalize("NFKC").toLowerCase())?.groups ?? {};
  if (!(minute ?? half) || Number(hour) > (half ? 12 : 23)) {
    throw new BadCell("does not give a time of day. Write it like 15:00.");
  }
  const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : hour;
  const time = `${String(hours).padStart(2, "0")}:${minute ?? "00"}`;
  const zone = offset?.replace(/[+-](?=\d\b)/, "$&0") ?? (utc ? "Z" : "");
  return `${time}${seconds ?? ""}${zone}`;
};

export const moment: Cell<Moment> = (text, order) => {
  const { day, time } = splitMoment(text);
  const iso = time && clock(time);
  // Spreadsheets and databases write a plain day as its midnight.
  const isPlainDay = !iso || /^[0:.]+$/.test(iso);
  return { day: readDay(day, order), clock: isPlainDay ? undefined : iso };
};

export const day: Cell<string> = (text, order) => moment(text, order).day;

export const pastDay: Cell<string> = (text, order) => {
  const value = day(text, order);
  if (new Date(value) < new Date()) return value;
  throw new BadCell(`reads as ${value}, in the future. Write the whole year.`);
};

export function readsDates(cell: Cell<unknown>): boolean {
  return cell === moment || cell === day || cell === pastDay;
}
