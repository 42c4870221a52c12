import { groupBy } from "@centrespot/core/rules/collections";
import type { Transaction } from "../../db/connection";
import { adjustments, leagues, seasons } from "../../db/schema/competitions";
import { highlights } from "../../db/schema/highlights";
import { lineupEntries, matches, matchEvents } from "../../db/schema/matches";
import { givenPlayerStats, players } from "../../db/schema/players";
import { teams } from "../../db/schema/teams";
import { Draft } from "./draft";

export type League = typeof leagues.$inferSelect;
export type Season = typeof seasons.$inferSelect;
export type Team = typeof teams.$inferSelect;
export type Player = typeof players.$inferSelect;
export type Match = typeof matches.$inferSelect;
export type MatchEvent = typeof matchEvents.$inferSelect;
export type LineupEntry = typeof lineupEntries.$inferSelect;
export type GivenStats = typeof givenPlayerStats.$inferSelect;
export type Adjustment = typeof adjustments.$inferSelect;
export type Highlight = typeof highlights.$inferSelect;

export type MatchDetail = MatchEvent | LineupEntry;

/** A match's events or its lineups, which are replaced as a set. Its id is the match's. */
export interface DetailSet<Detail extends MatchDetail> {
  id: string;
  rows: Detail[];
}

function asSets<Detail extends MatchDetail>(
  details: Detail[],
): DetailSet<Detail>[] {
  return [...groupBy(details, ({ matchId }) => matchId)].map(([id, rows]) => ({
    id,
    rows: rows.sort((a, b) => a.ordinal - b.ordinal),
  }));
}

/** An empty draft for each kind of sheet. */
export function openDrafts(tx: Transaction) {
  const select = tx.select();
  return {
    leagues: new Draft<League>((where) => select.from(leagues).where(where)),
    seasons: new Draft<Season>((where) => select.from(seasons).where(where)),
    teams: new Draft<Team>((where) => select.from(teams).where(where)),
    players: new Draft<Player>((where) => select.from(players).where(where)),
    matches: new Draft<Match>((where) => select.from(matches).where(where)),
    events: new Draft((where) =>
      select.from(matchEvents).where(where).then(asSets),
    ),
    lineups: new Draft((where) =>
      select.from(lineupEntries).where(where).then(asSets),
    ),
    player_stats: new Draft<GivenStats>((where) =>
      select.from(givenPlayerStats).where(where),
    ),
    adjustments: new Draft<Adjustment>((where) =>
      select.from(adjustments).where(where),
    ),
    highlights: new Draft<Highlight>((where) =>
      select.from(highlights).where(where),
    ),
  };
}

export type Drafts = ReturnType<typeof openDrafts>;
