import { foldName } from "../names/fold";
import type { LineupEntry } from "../records/matchDetail";
import type { Player } from "../records/player";
import { sortedBy } from "./collections";

// Positions are free text. The first line that fits wins, so a wing-back defends.
const LINES = [
  /keeper|^gk?$/i,
  /defen[cd]e|back|sweeper|^(d|df|def|[clr]b|[lr]wb)$/i,
  /midfield|^(m|mf|mid|c?[ad]m|[clr]m)$/i,
  /forward|attack|striker|wing|^(f|fw|fwd|st|cf|[lr]w)$/i,
];
const NO_SHIRT = "9999999999";

function lineOf(position: string | null): number {
  const line = LINES.findIndex((spellings) => spellings.test(position ?? ""));
  return line === -1 ? LINES.length : line;
}

/** Text that sorts goalkeepers to forwards, then by shirt and name. Whatever is unknown comes last. */
export function squadKey(
  { position, shirt }: Pick<Player, "position" | "shirt">,
  name: string,
): string {
  const number = String(shirt ?? NO_SHIRT).padStart(NO_SHIRT.length, "0");
  return `${lineOf(position)}${number}${foldName(name)}`;
}

/** The home side, then the away side: each with its starters first, in squad order. */
export function inLineupOrder(
  entries: readonly LineupEntry[],
  homeTeamId: string,
): LineupEntry[] {
  const isHome = (entry: LineupEntry) => entry.teamId === homeTeamId;
  return sortedBy(entries, (entry) => squadKey(entry, entry.playerName)).sort(
    (a, b) =>
      Number(isHome(b)) - Number(isHome(a)) ||
      Number(b.starter) - Number(a.starter),
  );
}
