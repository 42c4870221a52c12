import { comparisonSummary } from "utils/comparisonSummary";
import { titleWithoutScore } from "utils/spoilers";
import { counted, creditLine, ordinal, signed } from "utils/words";

test("ordinals take their endings, teens included", () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 22, 111].map(ordinal).join(" ")).toBe(
    "1st 2nd 3rd 4th 11th 12th 13th 21st 22nd 111th",
  );
});

test("only one of a thing is singular", () => {
  expect([-1, 0, 1, 2].map((count) => counted(count, "point"))).toEqual([
    "-1 point",
    "0 points",
    "1 point",
    "2 points",
  ]);
});

test("a goal difference has a sign unless it is 0", () => {
  expect([3, 0, -3].map(signed)).toEqual(["+3", "0", "-3"]);
});

test("a credit names each source once, and is empty with none", () => {
  const [archive, club] = [{ credit: "Archive" }, { credit: "Club" }];
  expect(creditLine([archive, null, club, archive])).toBe(
    "Source: Archive · Club",
  );
  expect(creditLine([{ credit: null }])).toBe("");
});

describe("hiding the score in a title", () => {
  test.each([
    ["Alder 2-1 Birch", "Alder ?–? Birch"],
    ["Alder 2 – 1 Birch", "Alder ?–? Birch"],
    [
      "Alder 2:1 Birch (4-3 on aggregate)",
      "Alder ?–? Birch (?–? on aggregate)",
    ],
    ["Alder 2, Birch 1", "Alder ?, Birch ?"],
    ["Mainz 05 2-1 Hannover 96", "Mainz 05 ?–? Hannover 96"],
  ])("%s becomes %s", (title, hidden) => {
    expect(titleWithoutScore({ title, score: "2-1" })).toBe(hidden);
  });

  test.each([
    "Goals of 2024-25",
    "Matchday 2 in brief",
    "Mainz 05 - 1. FC Köln",
  ])("%s has none to hide", (title) => {
    expect(titleWithoutScore({ title, score: "2-1" })).toBe(title);
  });
});

describe("a shared comparison", () => {
  const alder = {
    teamId: "alder",
    team: { name: "Alder" },
    season: { leagueName: "Forest League", label: "2026", credit: "Archive" },
    position: 2,
    played: 4,
    won: 2,
    drawn: 1,
    lost: 1,
    points: 7,
  };
  const birch = { teamId: "birch", team: { name: "Birch" }, season: null };
  const atBirch = (status: string, homeScore: number, awayScore: number) => ({
    status,
    homeTeamId: "birch",
    homeScore,
    awayScore,
  });

  test("gives each team a line, the finished meetings and the credit", () => {
    const meetings = [atBirch("finished", 0, 2), atBirch("live", 1, 0)];
    const summary = comparisonSummary({ left: alder, right: birch }, meetings);
    expect(summary.split("\n")).toEqual([
      "Alder vs Birch",
      "Alder (Forest League 2026): 2nd, W2 D1 L1, 1.75 points per game",
      "Birch: no matches yet",
      "Head-to-head: Alder 1 win, 0 draws, Birch 0 wins",
      "Source: Archive",
    ]);
  });

  test("has no head-to-head line for teams that have not met", () => {
    expect(comparisonSummary({ left: alder, right: birch })).not.toContain(
      "Head-to-head",
    );
  });
});
