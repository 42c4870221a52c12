import { router } from "expo-router";
import { path } from "./addresses";
import { SIDES, type Pair } from "./pair";

function comparison(
  left: string,
  right: string,
  seasonIds?: Pair<string | undefined>,
): string {
  const seasons = SIDES.flatMap((side) =>
    seasonIds?.[side] ? path`${side}Season=${seasonIds[side]}` : [],
  ).join("&");
  return path`/compare/${left}/${right}` + (seasons && `?${seasons}`);
}

export const links = {
  versus: "/",
  welcome: "/welcome",
  policy: "/policy",
  comparison,
  team: (id: string) => path`/team/${id}`,
  season: (id: string) => path`/season/${id}`,
  match: (id: string) => path`/match/${id}`,
  highlight: (id: string) => path`/highlight/${id}`,
  player: (id: string) => path`/player/${id}`,
  rivalSearch: (id: string) => path`/player/${id}/versus`,
  playerComparison: (id: string, rival: string) =>
    path`/player/${id}/versus/${rival}`,
};

/** Unlike a push, a second tap on the same link opens nothing more. */
export function open(link: string): void {
  router.navigate(link);
}

/** A name in a match that is tied to no player opens nothing. */
export function openerOfPlayer(id: string | null): (() => void) | undefined {
  return id === null ? undefined : () => open(links.player(id));
}
