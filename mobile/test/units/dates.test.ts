import {
  ageOn,
  calendarDay,
  dayHeading,
  formatBirthDate,
  formatDay,
  formatDuration,
  formatSchedule,
} from "utils/dates";
import { inTimeZone } from "../support/clock";

// 21:30 on 19 June in São Paulo.
const eveningInBrazil = { kickoff: "2026-06-20T00:30:00Z", date: "2026-06-19" };

describe.each([
  ["Europe/Berlin", "Sat 20 Jun · 02:30", "2026-06-20"],
  ["America/Los_Angeles", "Fri 19 Jun · 17:30", "2026-06-19"],
  ["Pacific/Kiritimati", "Sat 20 Jun · 14:30", "2026-06-20"],
])("a phone in %s", (zone, kickoff, day) => {
  inTimeZone(zone);

  test(`sees an evening kickoff in São Paulo at ${kickoff}`, () => {
    expect(formatSchedule(eveningInBrazil)).toBe(kickoff);
    expect(calendarDay(eveningInBrazil.kickoff)).toBe(day);
  });

  test("never shifts a day that has no time", () => {
    expect(formatSchedule({ kickoff: null, date: "2026-03-14" })).toBe(
      "Sat 14 Mar · Time TBC",
    );
  });

  test("never shifts a birth date, and adds a year on the birthday", () => {
    expect(formatBirthDate("1990-02-03")).toBe("3 February 1990");
    expect(ageOn("2026-02-02", "1990-02-03")).toBe(35);
    expect(ageOn("2026-02-03", "1990-02-03")).toBe(36);
  });

  test("calls a day on which the clocks changed Yesterday", () => {
    expect(dayHeading("2026-03-08", "2026-03-09")).toBe("Yesterday");
    expect(dayHeading("2026-03-29", "2026-03-30")).toBe("Yesterday");
    expect(dayHeading("2026-10-25", "2026-10-26")).toBe("Yesterday");
  });
});

test("a fixture with neither day nor time reads Time TBC", () => {
  expect(formatSchedule({ kickoff: null, date: null })).toBe("Time TBC");
});

test("a day names its year only when that is not this one", () => {
  expect(formatDay("2026-01-01")).toBe("Thu 1 Jan");
  expect(formatDay("2025-12-31")).toBe("Wed 31 Dec 2025");
});

test.each([
  ["2026-10-15", "Thu 15 Oct"],
  ["2026-10-16", "Yesterday"],
  ["2026-10-17", "Today"],
  ["2026-10-18", "Tomorrow"],
  ["2026-10-19", "Mon 19 Oct"],
])("on 17 October, %s is headed %s", (day, heading) => {
  expect(dayHeading(day, "2026-10-17")).toBe(heading);
});

test.each([
  [0, "0:00"],
  [9, "0:09"],
  [185, "3:05"],
  [600, "10:00"],
  [3725, "1:02:05"],
])("%i seconds read %s", (seconds, duration) => {
  expect(formatDuration(seconds)).toBe(duration);
});
