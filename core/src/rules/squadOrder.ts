import { sortByName } from "../names/fold";
import type { LineupEntry } from "../records/matchDetail";
import type { Player } from "../records/player";

// Positions are free text. The first line that fits wins, so a wing-back defends.
const LINES = [
  /keeper|^gk?$/i,
  /defen[cd]e|back|sweeper|^(d|df|def|[clr]b|[lr]wb)$/i,
  /midfield|^(m|mf|mid|c?[ad]m|[clr]m)$/i,
  /forward|attack|striker|wing|^(f|fw|fwd|st|cf|[lr]w)$/i,
];
const NO_SHIRT = Number.MAX_SAFE_INTEGER;

function lineOf(position: string | null): number {
  const line = LINES.findIndex((spellings) => spellings.test(position ?? ""));
  return line === -1 ? LINES.length : line;
}

function byLineAndShirt<Member extends Pick<Player, "position" | "shirt">>(
  members: readonly Member[],
): Member[] {
  return members
    .map((member) => ({
      member,
      line: lineOf(member.position),
      shirt: member.shirt ?? NO_SHIRT,
    }))
    .sort((a, b) => a.line - b.line || a.shirt - b.shirt)
    .map(({ member }) => member);
}

/** Goalkeepers to forwards, then by shirt and name. Whatever is unknown comes last. */
export function inSquadOrder(squad: readonly Player[]): Player[] {
  return byLineAndShirt(sortByName(squad, (player) => player.name));
}

/** The home side, then the away side: each with its starters first, in squad order. */
export function inLineupOrder(
  entries: readonly LineupEntry[],
  homeTeamId: string,
): LineupEntry[] {
  const isHome = (entry: LineupEntry) => entry.teamId === homeTeamId;
  return byLineAndShirt(sortByName(entries, (entry) => entry.playerName)).sort(
    (a, b) =>
      Number(isHome(b)) - Number(isHome(a)) ||
      Number(b.starter) - Number(a.starter),
  );
}
