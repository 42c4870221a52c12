import type { Changes } from "../../derive/refreshDerived";
import type { SheetKind } from "../check/columns";
import { affected, idsOf } from "./draft";
import type { Drafts } from "./drafts";

export type Differences = {
  [Kind in SheetKind]: ReturnType<Drafts[Kind]["compare"]>;
};

export function compareDrafts(drafts: Drafts): Differences {
  return Object.fromEntries(
    Object.entries(drafts).map(([kind, draft]) => [kind, draft.compare()]),
  ) as Differences;
}

/** The ids of the records whose derived rows need a refresh. */
export function collectChanges(
  differences: Differences,
  drafts: Drafts,
): Changes {
  const { leagues, seasons, events, lineups } = differences;
  const withNewDetails = [...affected(events), ...affected(lineups)].flatMap(
    ({ id }) => drafts.matches.find(id) ?? [],
  );
  const partsOfSeasons = [
    ...affected(differences.matches),
    ...affected(differences.player_stats),
    ...affected(differences.adjustments),
    ...withNewDetails,
  ];
  return {
    leagueIds: new Set([
      ...idsOf(affected(leagues)),
      ...seasons.removed.map(({ leagueId }) => leagueId),
    ]),
    seasonIds: new Set([
      ...idsOf(affected(seasons)),
      ...partsOfSeasons.map(({ seasonId }) => seasonId),
    ]),
    teamIds: new Set(idsOf(affected(differences.teams))),
    playerIds: new Set(idsOf(affected(differences.players))),
    highlightIds: new Set(idsOf(affected(differences.highlights))),
  };
}
