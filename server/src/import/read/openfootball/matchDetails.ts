import type { Match } from "./format";

const CARDS = { Y: ["yellow"], "Y/R": ["yellow", "red"], R: ["red"] };
const PARTICLE = / (van|von|de|den|der|da|dos|du)(?= )/gi;

/** The source writes many names in capitals: "Virgil VAN DIJK". Initials such as "CJ" stay. */
function plainName(name: string): string {
  if (!/\p{Lu}{3}/u.test(name)) return name;
  return name
    .replace(/(?<=\p{Lu})\p{Lu}+/gu, (rest) => rest.toLowerCase())
    .replace(PARTICLE, (particle) => particle.toLowerCase());
}

function sidesOf({ team1, team2, goals1, goals2, lineup, bookings }: Match) {
  return [
    { team: team1, opponent: team2, goals: goals1 ?? [] },
    { team: team2, opponent: team1, goals: goals2 ?? [] },
  ].map((side, index) => ({
    ...side,
    ...lineup?.[index],
    cards: bookings?.[index] ?? [],
  }));
}

export function lineupCells(match: Match): object[] {
  return sidesOf(match).flatMap(({ team, starter = [], bench = [] }) =>
    [...starter, ...bench].map(({ name }, index) => ({
      team,
      player: plainName(name),
      starter: index < starter.length ? "yes" : "no",
    })),
  );
}

const event = (
  minute: string | number,
  type: string,
  team: string,
  player: string,
  related?: string | null,
) => ({
  minute,
  type,
  team,
  player: plainName(player),
  related_player: related && plainName(related),
});

export function eventCells(match: Match): object[] {
  return sidesOf(match).flatMap(
    ({ team, opponent, goals, cards, subs = [] }) => [
      ...goals.map(({ name, minute, offset, penalty, owngoal }) => {
        const time = offset ? `${minute}+${offset}` : minute;
        // The source lists an own goal under the side that it counts for.
        return owngoal
          ? event(time, "own_goal", opponent, name)
          : event(time, penalty ? "penalty" : "goal", team, name);
      }),
      ...cards.flatMap(({ name, minute, type }) =>
        CARDS[type].map((card) => event(minute, card, team, name)),
      ),
      ...subs.map(({ minute, on, off }) => event(minute, "sub", team, on, off)),
    ],
  );
}
