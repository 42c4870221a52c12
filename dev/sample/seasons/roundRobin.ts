export interface Pairing<Entrant> {
  home: Entrant;
  away: Entrant;
}

/**
 * Every entrant against every other, home and away, by the circle method. The
 * first two entrants meet on `rivalsMatchday`.
 */
export function roundRobin<Entrant>(
  entrants: readonly Entrant[],
  rivalsMatchday: number,
): Pairing<Entrant>[][] {
  const [pivot, ...circle] = entrants;
  const pair = (
    a: Entrant | undefined,
    b: Entrant | undefined,
    turn: number,
  ) => {
    if (!a || !b) throw new Error("A league needs at least two entrants.");
    return turn % 2 === 0 ? { home: a, away: b } : { home: b, away: a };
  };
  const seat = (place: number) => circle.at(place % circle.length);

  const firstHalf = circle.map((_, round) => {
    const top = round + 1 - rivalsMatchday;
    return Array.from({ length: entrants.length / 2 }, (_, step) =>
      step === 0
        ? pair(pivot, seat(top), round)
        : pair(seat(top + step), seat(top - step), step),
    );
  });
  const secondHalf = firstHalf.map((round) =>
    round.map(({ home, away }) => ({ home: away, away: home })),
  );
  return [...firstHalf, ...secondHalf];
}
