import fc from "fast-check";
import Papa from "papaparse";

// Each club with the spellings that a sheet may use for it.
const CLUBS = [
  ["Alder", "Alder FC", "ALDER"],
  ["Évian", "Evian"],
  ['Birch, "Old"'],
  ["=Cedar"],
  ["1. FC Damson", "Damson"],
];
const PAIRINGS = CLUBS.flatMap((home) =>
  CLUBS.filter((away) => away !== home).map((away) => [home, away]),
);

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const goals = fc.nat(3);
const day = fc
  .nat(200)
  .map((days) =>
    new Date(Date.UTC(2025, 7, 1 + days)).toISOString().slice(0, 10),
  );
const note = fc.oneof(
  fc.constantFrom("=1+1", "'=quoted", "-minus", 'a, "b"; c', "two\nlines"),
  fc.string({ maxLength: 12 }),
);
const player = fc.constantFrom(
  "Ada Ash",
  "ada ash",
  "Bo Beech",
  "+Cy",
  "Trialist",
);

const matchBetween = ([home, away]) =>
  fc.record({
    home: fc.constantFrom(...home),
    away: fc.constantFrom(...away),
    stage: fc.constantFrom(null, null, "Regular", "Play-offs", "playoffs"),
    matchday: maybe(fc.integer({ min: 1, max: 10 })),
    timing: maybe(
      fc.record({
        date: day,
        time: maybe(fc.constantFrom("00:00", "01:30", "15:00")),
      }),
    ),
    status: fc.constantFrom(
      null,
      null,
      "finished",
      "live",
      "scheduled",
      "postponed",
      "awarded",
      "abandoned",
      "cancelled",
    ),
    score: fc.record({ home_score: goals, away_score: goals }),
    note: maybe(note),
    minute: fc.constantFrom("9", "45+2", "90"),
    players: fc.tuple(player, player),
  });

function sheetsOf(matches, deduction: number) {
  const played = matches.filter(
    ({ status }) => !["scheduled", "cancelled"].includes(status),
  );
  return {
    matches: matches.map(
      ({ home, away, stage, matchday, timing, status, score, note }) => ({
        ...{ home, away, stage, matchday, status, note, ...timing },
        ...(status !== "scheduled" && score),
      }),
    ),
    lineups: played.flatMap(({ home, away, players }) =>
      [home, away].map((team, side) => ({
        home,
        away,
        team,
        player: players[side],
        starter: "yes",
      })),
    ),
    events: played.flatMap(({ home, away, minute, players, score }) =>
      [home, away].flatMap((team, side) =>
        Array(side ? score.away_score : score.home_score).fill({
          home,
          away,
          minute,
          type: "goal",
          team,
          player: players[side],
        }),
      ),
    ),
    adjustments: played.slice(0, 1).map(({ home, note }) => ({
      team: home,
      points: -deduction,
      reason: note,
    })),
  };
}

/** One season's rows, by the kind of their sheet. */
export const arbitrarySheets = fc
  .subarray(PAIRINGS, { minLength: 4 })
  .chain((pairings) =>
    fc.tuple(fc.tuple(...pairings.map(matchBetween)), fc.nat(9)),
  )
  .map(([matches, deduction]) => sheetsOf(matches, deduction));

export function shuffled(sheets) {
  const anyOrder = (rows) =>
    fc.shuffledSubarray(rows, { minLength: rows.length });
  return fc.record(
    Object.fromEntries(
      Object.entries(sheets).map(([kind, rows]) => [kind, anyOrder(rows)]),
    ),
  );
}

export function asFiles(sheets) {
  return Object.fromEntries(
    Object.entries(sheets)
      .filter(([, rows]) => rows.length > 0)
      .map(([kind, rows]) => [
        `${kind}.csv`,
        Papa.unparse(rows, {
          columns: [...new Set(rows.flatMap(Object.keys))],
        }),
      ]),
  );
}
